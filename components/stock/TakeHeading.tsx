import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TakeProgress } from '@/components/stock/TakeProgress';
import { TakeStatusPill } from '@/components/stock/TakeStatusPill';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TakeSummary } from '@/db/stock/stock-takes';
import { useFormat } from '@/hooks/useFormat';

/** The content of a take's card: store, status, author and progress. */
export function TakeHeading({ take }: { readonly take: TakeSummary }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatDate } = useFormat();
  return (
    <>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {take.location_name}
          </Text>
          <TakeStatusPill take={take} />
        </View>
        <Text variant="caption" tone="secondary">
          {t('takes.startedBy', { date: formatDate(take.created_at), name: take.creator_name ?? '' })}
        </Text>
      </View>
      <TakeProgress take={take} />
      <SyncStatePill recordId={take.id} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
