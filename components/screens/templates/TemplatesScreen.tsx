import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { CategoryPickerSheet } from '@/components/assets/CategoryPickerSheet';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { DeniedScreen } from '@/components/ui/DeniedScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { listCategoryOptions } from '@/db/assets/category-options';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';

function openTemplate(categoryId: string): void {
  router.push(`/templates/${categoryId}`);
}

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation('templates');
  const isAllowed = usePermission('manageOrganisation');
  const query = useDatabaseQuery(['categoryOptions'], listCategoryOptions);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { icon: 'add', label: t('addCategory'), onPress: () => setIsAdding(true) } as const;

  if (!isAllowed) return <DeniedScreen title={t('title')} />;
  return (
    <StackScreen title={t('title')} actions={<IconButton variant="primary" {...addAction} />}>
      <QueryState query={query}>
        {(categories) =>
          categories.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon="options"
                sideIcons={['calendar-outline', 'list-outline']}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={addAction}
              />
            </ScreenScrollView>
          ) : (
            <ScreenList
              isGrouped
              data={categories}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  subtitle={
                    item.field_count === 0 ? t('noFields') : t('fieldCount', { count: item.field_count })
                  }
                  badge={<SyncStatePill recordId={item.form_template_id ?? item.id} />}
                  leading={<IconTile icon={getCategoryIcon(item.category_icon)} />}
                  hasChevron
                  onPress={() => openTemplate(item.id)}
                />
              )}
            />
          )
        }
      </QueryState>
      <CategoryPickerSheet
        isOpen={isAdding}
        title={t('addCategory')}
        onSelect={openTemplate}
        onClose={() => setIsAdding(false)}
      />
    </StackScreen>
  );
}
