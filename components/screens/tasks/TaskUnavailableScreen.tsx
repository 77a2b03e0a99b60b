import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrphanedDrafts } from '@/components/tasks/OrphanedDrafts';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

type TaskUnavailableScreenProps = ScreenHeaderProps & { readonly query: UseQueryResult<unknown> };

/** Stands in for a screen whose task is loading, could not be read, or is not on this device. */
export function TaskUnavailableScreen({ query, ...headerProps }: TaskUnavailableScreenProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <StackScreen {...headerProps}>
      {query.data === null ? (
        <ScreenScrollView>
          {/* A pane has no navigation, and the list beside it shows the drafts. */}
          {headerProps.navigation !== 'none' && <OrphanedDrafts />}
          <EmptyState
            icon="swap-horizontal"
            tone="neutral"
            title={t('detail.unavailableTitle')}
            message={t('detail.unavailableMessage')}
          />
        </ScreenScrollView>
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </StackScreen>
  );
}
