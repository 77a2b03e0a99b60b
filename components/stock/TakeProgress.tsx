import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TakeSummary } from '@/db/stock/stock-takes';

/** An ended take has no bar, because what it left uncounted is not recorded. */
export function TakeProgress({ take }: { readonly take: TakeSummary }): ReactElement {
  const { t } = useTranslation('stock');
  const isActive = take.status === 'open' || take.status === 'submitted';
  const itemCount = take.counted_count + take.uncounted_count;
  const label = isActive
    ? t('count.progress', { counted: take.counted_count, count: itemCount })
    : t('count.countedTotal', { count: take.counted_count });
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('count.variances', { count: take.variance_count })}
        </Text>
      </View>
      {isActive && <ProgressBar ratio={take.counted_count / itemCount} label={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
