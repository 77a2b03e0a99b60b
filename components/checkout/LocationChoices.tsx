import type { ReactElement } from 'react';

import { LocationField } from '@/components/pickers/LocationField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useRecentIds } from '@/hooks/useRecentIds';
import { useRow } from '@/hooks/useRow';

type LocationChoicesProps = {
  readonly label: string;
  readonly error: string | null;
  readonly locationId: string | null;
  readonly onChange: (locationId: string) => void;
};

/** A location field with the recent choices one tap away. */
export function LocationChoices(props: LocationChoicesProps): ReactElement {
  const { recentIds } = useRecentIds('locations');
  return (
    <>
      <LocationField {...props} />
      {recentIds.length > 0 && (
        <ChipRow isScrollable>
          {recentIds.map((id) => (
            <LocationChip
              key={id}
              id={id}
              isSelected={id === props.locationId}
              onPress={() => props.onChange(id)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

type LocationChipProps = { readonly id: string; readonly isSelected: boolean; readonly onPress: () => void };

function LocationChip({ id, ...chipProps }: LocationChipProps): ReactElement | null {
  const location = useRow('locations', id).data;
  if (!location || location.archived_at !== null || location.merged_into_id !== null) return null;
  return <Chip role="radio" icon="time-outline" label={location.name} {...chipProps} />;
}
