import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { getHomeCounts } from '@/db/home/home-counts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePermission } from '@/hooks/useProfile';

type Shortcut = {
  path: '/disburse' | '/receive' | '/stock-takes';
  icon: IconName;
  tone: Tone;
  label: string;
  count?: number;
};

export function StockShortcuts(): ReactElement {
  const { t } = useTranslation('stock');
  const isCompact = useIsCompact();
  const canManage = usePermission('manageStock');
  const takeCount = useDatabaseQuery(['homeCounts'], getHomeCounts).data?.take_count;
  const receipt: Shortcut = {
    path: '/receive',
    icon: 'arrow-down',
    tone: 'success',
    label: t('form.receive.title'),
  };
  const shortcuts: Shortcut[] = [
    { path: '/disburse', icon: 'arrow-up', tone: 'info', label: t('form.disburse.title') },
    ...(canManage ? [receipt] : []),
    {
      path: '/stock-takes',
      icon: 'clipboard-outline',
      tone: 'brand',
      label: t('takes.title'),
      count: takeCount,
    },
  ];

  return (
    <View style={[styles.shortcuts, !isCompact && styles.columns]}>
      {shortcuts.map(({ path, icon, tone, label, count }) => (
        <Card
          key={path}
          accessibilityLabel={count ? t('takes.withActiveCount', { count }) : label}
          onPress={() => router.push(path)}
          style={[styles.card, isCompact ? styles.rowCard : styles.columnCard]}
        >
          <View style={styles.tileRow}>
            <IconTile icon={icon} tone={tone} size="small" />
            {Boolean(count) && !isCompact && <Text variant="heading">{count}</Text>}
          </View>
          <Text variant="labelStrong" style={isCompact && styles.rowLabel}>
            {label}
          </Text>
          {Boolean(count) && isCompact && <Text variant="heading">{count}</Text>}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: SPACING.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: 10 },
  columnCard: { flexGrow: 1 },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { flex: 1 },
  tileRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
