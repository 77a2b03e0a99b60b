import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from '@/components/home/AttentionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAttentionItems } from '@/hooks/home/useAttentionItems';

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation('home');
  const query = useAttentionItems(null);

  return (
    <StackScreen title={t('attention.title')}>
      <QueryState query={query}>
        {(items) => (
          <ScreenList
            isGrouped
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <AttentionRow item={item} />}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            ListEmptyComponent={
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title={t('attention.emptyTitle')}
                message={t('attention.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
