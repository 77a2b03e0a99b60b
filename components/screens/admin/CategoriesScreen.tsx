import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NamedRecordList } from '@/components/admin/NamedRecordList';
import { getCategoryIcon } from '@/components/assets/category-icons';
import { listManagedCategories } from '@/db/admin/managed-records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useDatabaseQuery(['managedCategories'], listManagedCategories);
  return (
    <NamedRecordList
      table="categories"
      query={query}
      emptyIcons={{ icon: 'pricetags', sideIcons: ['laptop-outline', 'car-outline'] }}
      describeRecord={({ id, icon, asset_count }) => ({
        icon: getCategoryIcon(icon),
        subtitle: t('assetCount', { count: asset_count }),
        extraAction: {
          icon: 'options-outline',
          label: t('categories.form'),
          onPress: () => router.push(`/templates/${id}`),
        },
      })}
    />
  );
}
