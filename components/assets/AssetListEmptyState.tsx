import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { AssetListPlan } from '@/db/assets/list-assets';
import { hasFilters } from '@/domain/assets/asset-query';
import { usePermission } from '@/hooks/useProfile';

type AssetListEmptyStateProps = { readonly plan: AssetListPlan; readonly onClearFilters: () => void };

/** A single word with a digit in it. */
const CODE_PATTERN = /^\S*\d\S*$/;

export function AssetListEmptyState({
  plan: { searchText, filters, isIndexReady },
  onClearFilters,
}: AssetListEmptyStateProps): ReactElement {
  const { t } = useTranslation(['assets', 'scan', 'common']);
  const canImport = usePermission('manageOrganisation');

  if (searchText !== '' && !isIndexReady) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('search.preparingTitle')}
        message={t('search.preparing')}
      />
    );
  }
  if (hasFilters(filters)) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title={searchText === '' ? t('filters.noMatch') : t('common:states.noMatch', { searchText })}
        message={t('filters.noMatchHint')}
        action={{ variant: 'secondary', label: t('filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (searchText !== '') {
    const registerCode = (): void => router.push({ pathname: '/asset/new', params: { code: searchText } });
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common:states.noMatch', { searchText })}
        message={t('search.noMatchHint')}
        action={
          CODE_PATTERN.test(searchText)
            ? { label: t('scan:result.register'), onPress: registerCode }
            : undefined
        }
      />
    );
  }
  return (
    <EmptyState
      icon="pricetag"
      sideIcons={['laptop-outline', 'hammer-outline']}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('register'), icon: 'add', onPress: () => router.push('/asset/new') }}
      secondaryAction={
        canImport ? { label: t('list.import'), onPress: () => router.push('/import') } : undefined
      }
    />
  );
}
