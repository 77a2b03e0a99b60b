import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { useServices } from '@/context/ServicesContext';
import type { ChangeInput } from '@/domain/changes/change';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useRecentIds } from '@/hooks/useRecentIds';
import { searchItems, type SearchKeys } from '@/utils/search-index';

export type RecordPickerProps = {
  readonly isOpen: boolean;
  readonly title: string;
  readonly selectedIds?: readonly string[];
  /** `onSelect` then toggles a record, and the sheet stays open. */
  readonly isMultiple?: boolean;
  readonly onSelect: (id: string) => void;
  readonly onClear?: () => void;
  readonly onClose: () => void;
};

type RecordPickerSheetProps<Option> = RecordPickerProps & {
  readonly query: UseQueryResult<Option[]>;
  readonly recentListName: string;
  readonly searchPlaceholder: string;
  readonly emptyMessage?: string;
  readonly renderLeading: (option: Option) => ReactNode;
  /** Adds the row that creates a record from the search text. */
  readonly buildInsert?: (id: string, name: string) => ChangeInput;
};

/** What the person and location pickers share: search, recent choices and adding by name. */
export function RecordPickerSheet<Option extends PickerOption & SearchKeys>({
  query,
  recentListName,
  buildInsert,
  onSelect,
  ...sheetProps
}: RecordPickerSheetProps<Option>): ReactElement {
  const { t } = useTranslation('pickers');
  const { createUuid } = useServices();
  const { queueChanges } = useQueueChanges();
  const { recentIds, addRecentId } = useRecentIds(recentListName);
  const [searchText, setSearchText] = useState('');
  const [newRecordId, setNewRecordId] = useState(createUuid);
  const { data } = query;
  const options = useMemo(() => data && searchItems(data, searchText), [data, searchText]);

  function selectRecord(id: string): void {
    // Reordering the list would move the next row away from the user's finger.
    if (!sheetProps.isMultiple) addRecentId(id);
    onSelect(id);
  }

  async function addRecord(insert: ChangeInput): Promise<void> {
    if (!(await queueChanges({ changes: [insert] }))) return;
    setNewRecordId(createUuid());
    selectRecord(insert.record_id);
    sheetProps.onClose();
  }

  return (
    <PickerSheet
      {...sheetProps}
      options={options}
      recentOptions={recentIds.flatMap((id) => data?.find((option) => option.id === id) ?? [])}
      addAction={
        buildInsert && {
          getLabel: (name) => (name === '' ? null : t('addNamed', { name })),
          onPress: (name) => void addRecord(buildInsert(newRecordId, name)),
        }
      }
      onSelect={({ id }) => selectRecord(id)}
      onSearch={setSearchText}
      onRetry={query.isError ? () => void query.refetch() : undefined}
    />
  );
}
