import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from '@/components/home/AttentionRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAttentionItems } from '@/hooks/home/useAttentionItems';

const LIMIT_PER_KIND = 2;

export function AttentionSection(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const query = useAttentionItems(LIMIT_PER_KIND);
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    accessibilityLabel: t('attention.seeAll'),
    onPress: () => router.push('/attention'),
  };

  return (
    <>
      <SectionHeader title={t('attention.title')} action={query.data?.length ? seeAllAction : undefined} />
      <QueryState query={query} isInline skeleton={<SkeletonList rowCount={3} />}>
        {(items) => (
          <ListGroup>
            {items.length === 0 && (
              <ListRow
                title={t('attention.emptyTitle')}
                subtitle={t('attention.emptyMessage')}
                leading={<IconTile icon="checkmark-done" tone="success" />}
              />
            )}
            {items.map((item) => (
              <AttentionRow key={item.id} item={item} />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
