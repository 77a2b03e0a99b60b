import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTablet } from '@/hooks/useIsTablet';

const ACTIONS = [
  { key: 'checkOut', icon: 'log-out-outline', path: '/batch/check-out' },
  { key: 'checkIn', icon: 'log-in-outline', path: '/batch/check-in' },
  { key: 'register', icon: 'add', path: '/asset/new' },
  { key: 'services', icon: 'construct-outline', path: '/services' },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation('home');
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();

  return (
    <View style={styles.grid}>
      {ACTIONS.map(({ key, icon, path }) => (
        <Touchable
          key={key}
          aria-label={t(`actions.${key}`)}
          onPress={() => router.navigate(path)}
          style={[styles.action, isCompact && styles.compactAction, isTablet && styles.tabletAction]}
        >
          <Card style={styles.tile}>
            <Icon name={icon} size={24} />
          </Card>
          <Text variant={isTablet ? 'bodyStrong' : 'label'} isCentered={!isTablet} style={styles.label}>
            {t(`actions.${key}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -6,
    paddingTop: SPACING.xs,
  },
  action: { alignItems: 'center', gap: 6, width: '25%' },
  compactAction: { width: '50%' },
  tabletAction: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 6 },
  tile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, letterSpacing: -0.2 },
});
