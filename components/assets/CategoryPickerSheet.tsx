import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { RecordPickerSheet, type RecordPickerProps } from '@/components/pickers/RecordPickerSheet';
import { IconTile } from '@/components/ui/IconTile';
import { listCategoryOptions } from '@/db/assets/category-options';
import type { ChangeInput } from '@/domain/changes/change';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type CategoryPickerSheetProps = RecordPickerProps & {
  /** Hides the "Add …" row, as a filter needs. */
  readonly isAddHidden?: boolean;
  readonly excludedId?: string | null;
};

function buildCategoryInsert(id: string, name: string): ChangeInput {
  return { type: 'categories.insert', record_id: id, payload: { name } };
}

export function CategoryPickerSheet({
  isAddHidden = false,
  excludedId = null,
  ...pickerProps
}: CategoryPickerSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const query = useDatabaseQuery(
    ['categoryOptions', excludedId],
    async (reader) => (await listCategoryOptions(reader)).filter(({ id }) => id !== excludedId),
    { isEnabled: pickerProps.isOpen },
  );

  return (
    <RecordPickerSheet
      {...pickerProps}
      query={query}
      recentListName="categories"
      searchPlaceholder={t(isAddHidden ? 'categories.search' : 'categories.searchOrAdd')}
      emptyMessage={isAddHidden ? undefined : t('categories.empty')}
      renderLeading={({ category_icon }) => <IconTile icon={getCategoryIcon(category_icon)} size="small" />}
      buildInsert={isAddHidden ? undefined : buildCategoryInsert}
    />
  );
}
