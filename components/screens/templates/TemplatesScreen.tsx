import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedList } from '@/components/admin/ManagedList';
import { NameSheet, type NameSubject } from '@/components/admin/NameSheet';
import { getCategoryIcon } from '@/components/assets/category-icons';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { listCategoryOptions, type CategoryOption } from '@/db/assets/category-options';
import { useSheetSubject } from '@/hooks/admin/useSheetSubject';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { searchItems } from '@/utils/search-index';

function openTemplate(categoryId: string): void {
  router.push(`/templates/${categoryId}`);
}

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation('templates');
  const { createUuid } = useServices();
  const query = useDatabaseQuery(['categoryOptions'], listCategoryOptions);
  const categories = query.data ?? [];
  const [searchText, setSearchText] = useState('');
  const nameSheet = useSheetSubject<NameSubject>();
  const addAction = {
    label: t('addCategory'),
    onPress: () => nameSheet.open({ id: createUuid(), row: null }),
  };

  function renderRow({
    id,
    name,
    field_count,
    form_template_id,
    category_icon,
  }: CategoryOption): ReactElement {
    return (
      <ListRow
        title={name}
        subtitle={field_count === 0 ? t('noFields') : t('fieldCount', { count: field_count })}
        badge={<SyncStatePill recordId={form_template_id ?? id} />}
        leading={<IconTile icon={getCategoryIcon(category_icon)} />}
        hasChevron
        onPress={() => openTemplate(id)}
      />
    );
  }

  return (
    <ManagedList
      {...{ query, searchText, addAction, renderRow }}
      title={t('title')}
      items={searchItems(categories, searchText.trim())}
      emptyState={{
        icon: 'options',
        sideIcons: ['calendar-outline', 'list-outline'],
        title: t('emptyTitle'),
        message: t('emptyMessage'),
        action: { ...addAction, icon: 'add' },
      }}
      onSearch={setSearchText}
    >
      {nameSheet.subject && (
        <NameSheet
          key={nameSheet.subject.id}
          table="categories"
          subject={nameSheet.subject}
          records={categories}
          isOpen={nameSheet.isOpen}
          onSaved={openTemplate}
          onClose={nameSheet.close}
        />
      )}
    </ManagedList>
  );
}
