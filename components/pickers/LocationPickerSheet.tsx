import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOCATION_ICONS } from '@/components/pickers/location-icons';
import { RecordPickerSheet, type RecordPickerProps } from '@/components/pickers/RecordPickerSheet';
import { IconTile } from '@/components/ui/IconTile';
import { listLocationOptions } from '@/db/locations/location-options';
import { listSubtreeIds } from '@/db/locations/location-tree';
import type { ChangeInput } from '@/domain/changes/change';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export type LocationFilterProps = {
  /** Offers only stores, and adds a new location as one. */
  readonly isStoresOnly?: boolean;
  /** Offers only this location and its descendants, and adds a new location below it. */
  readonly rootId?: string | null;
  /** Hides the "Add …" row, as a filter needs. */
  readonly isAddHidden?: boolean;
  readonly excludedId?: string | null;
};

export function LocationPickerSheet({
  isStoresOnly = false,
  rootId = null,
  isAddHidden = false,
  excludedId = null,
  ...pickerProps
}: RecordPickerProps & LocationFilterProps): ReactElement {
  const { t } = useTranslation('pickers');
  const query = useDatabaseQuery(
    ['locationOptions', isStoresOnly, rootId, excludedId],
    async (reader) => {
      const subtreeIds = rootId === null ? null : new Set(await listSubtreeIds(reader, rootId));
      return (await listLocationOptions(reader)).filter(
        ({ id, kind }) =>
          id !== excludedId && (!isStoresOnly || kind === 'store') && (subtreeIds?.has(id) ?? true),
      );
    },
    { isEnabled: pickerProps.isOpen },
  );

  function buildLocationInsert(id: string, name: string): ChangeInput {
    const kind = isStoresOnly ? 'store' : 'room';
    return { type: 'locations.insert', record_id: id, payload: { name, kind, parent_id: rootId } };
  }

  return (
    <RecordPickerSheet
      {...pickerProps}
      query={query}
      recentListName={isStoresOnly ? 'stores' : 'locations'}
      searchPlaceholder={t(isAddHidden ? 'location.search' : 'location.searchOrAdd')}
      emptyMessage={isAddHidden ? undefined : t('location.empty')}
      renderLeading={({ kind }) => <IconTile icon={LOCATION_ICONS[kind]} size="small" />}
      buildInsert={isAddHidden ? undefined : buildLocationInsert}
    />
  );
}
