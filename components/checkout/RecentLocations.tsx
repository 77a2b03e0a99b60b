import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { findRows } from '@/db/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RecentLocationsProps = {
  readonly locationIds: readonly string[];
  readonly selectedId: string | null;
  readonly onSelect: (locationId: string) => void;
};

/** One chip per location, in the order of `locationIds`. Archived and merged ones are left out. */
export function RecentLocations({
  locationIds,
  selectedId,
  onSelect,
}: RecentLocationsProps): ReactElement | null {
  const { t } = useTranslation('checkout');
  const rows = useDatabaseQuery(
    ['recentLocations', locationIds],
    (reader) => findRows(reader, 'locations', { id: locationIds, archived_at: null, merged_into_id: null }),
    { keepsPreviousData: true },
  ).data;
  const locations = locationIds.flatMap((id) => rows?.find((row) => row.id === id) ?? []);
  if (locations.length === 0) return null;

  return (
    <Field label={t('form.recentLocations')}>
      <ChipRow isScrollable>
        {locations.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            icon="location-outline"
            label={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
