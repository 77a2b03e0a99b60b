import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getHomeCounts } from '@/db/home/home-counts';
import { useUnsyncedCounts } from '@/hooks/sync/useSyncStatus';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useIsTablet } from '@/hooks/useIsTablet';

const CARDS = [
  { key: 'task_count', icon: 'checkmark-circle-outline', tone: 'brand', path: '/tasks' },
  { key: 'run_count', icon: 'shield-checkmark-outline', tone: 'info', path: '/verification' },
  { key: 'take_count', icon: 'clipboard-outline', tone: 'success', path: '/stock-takes' },
  { key: 'unsynced_count', icon: 'cloud-upload-outline', tone: 'warning', path: '/settings' },
] as const;

/** At the default text size. Larger text wraps the cards before their labels break. */
const MIN_CARD_WIDTH = 112;

export function CountCards(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatNumber } = useFormat();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const counts = { ...useDatabaseQuery(['homeCounts'], getHomeCounts).data, ...useUnsyncedCounts() };

  return (
    <View style={styles.grid}>
      {CARDS.map(({ key, icon, tone, path }) => {
        const count = counts[key];
        const value = count === undefined ? '–' : formatNumber(count);
        const label = t(`counts.${key}`);
        return (
          <Card
            key={key}
            accessibilityLabel={t('common:form.labelWithValue', { label, value })}
            onPress={() => router.navigate(path)}
            style={[
              styles.card,
              { minWidth: MIN_CARD_WIDTH * fontScale, flexBasis: isTablet ? '20%' : '40%' },
            ]}
          >
            <View style={styles.valueRow}>
              <Text variant="number" maxFontSizeMultiplier={1.4}>
                {value}
              </Text>
              <IconTile icon={icon} tone={tone} size="small" />
            </View>
            <Text variant="label" tone="secondary">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: 13 },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
