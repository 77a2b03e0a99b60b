import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { ASSET_SORTS, type AssetQuery, type AssetSort } from '@/domain/assets/asset-query';
import { usePermission } from '@/hooks/useProfile';

type AssetListMenuProps = { readonly query: AssetQuery; readonly onSortChange: (sort: AssetSort) => void };

/** Sorting, which supervisors find in a menu with their other actions. */
export function AssetListMenu({ query, onSortChange }: AssetListMenuProps): ReactElement {
  const { t } = useTranslation(['assets', 'templates', 'transfer', 'common']);
  const isSupervisor = usePermission('manageOrganisation');
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {isSupervisor ? (
        <IconButton icon="ellipsis-horizontal" label={t('list.menu')} onPress={() => setOpenSheet('menu')} />
      ) : (
        <IconButton icon="swap-vertical" label={t('sort.title')} onPress={() => setOpenSheet('sort')} />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('common:tabs.register')}
        actions={[
          {
            label: t('sort.title'),
            description: t(`sort.${query.sort}`),
            icon: 'swap-vertical',
            onPress: () => setOpenSheet('sort'),
          },
          { label: t('templates:title'), icon: 'options-outline', onPress: () => router.push('/templates') },
          { label: t('list.import'), icon: 'cloud-upload-outline', onPress: () => router.push('/import') },
          { label: t('transfer:export.title'), icon: 'share-outline', onPress: () => router.push('/export') },
          {
            label: t('transfer:labels.print'),
            icon: 'qr-code-outline',
            onPress: () => router.push('/labels'),
          },
        ]}
        onClose={closeSheet}
      />
      <PickerSheet
        isOpen={openSheet === 'sort'}
        title={t('sort.title')}
        options={ASSET_SORTS.map((id) => ({ id, title: t(`sort.${id}`) }))}
        selectedIds={[query.sort]}
        onSelect={({ id }) => onSortChange(id)}
        onClose={closeSheet}
      />
    </>
  );
}
