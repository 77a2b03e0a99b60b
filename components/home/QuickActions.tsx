import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTablet } from '@/hooks/useIsTablet';

const ACTIONS = [
  { key: 'checkOut', icon: 'log-out-outline', path: '/batch/check-out' },
  { key: 'checkIn', icon: 'log-in-outline', path: '/batch/check-in' },
  { key: 'move', icon: 'swap-horizontal', path: '/batch/move' },
  { key: 'register', icon: 'add', path: '/asset/new' },
  { key: 'services', icon: 'construct-outline', path: '/services' },
] as const;

/** One row of tiles above their labels. Tablets and enlarged text get labelled cards, which wrap. */
export function QuickActions(): ReactElement {
  const { t } = useTranslation('home');
  const isCompact = useIsCompact();
  const hasCards = useIsTablet() || isCompact;

  return (
    <View style={hasCards ? styles.cards : styles.tiles}>
      {ACTIONS.map(({ key, icon, path }) => {
        const label = t(`actions.${key}`);
        const openAction = (): void => router.navigate(path);
        return hasCards ? (
          <Card key={key} accessibilityLabel={label} onPress={openAction} style={styles.card}>
            <Icon name={icon} size={22} />
            <Text variant="control" style={styles.cardLabel}>
              {label}
            </Text>
          </Card>
        ) : (
          <Touchable key={key} aria-label={label} onPress={openAction} style={styles.tileTarget}>
            <Card style={styles.tile}>
              <Icon name={icon} size={24} />
            </Card>
            <Text variant="label" isCentered maxFontSizeMultiplier={1.1} style={styles.tileLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -SPACING.sm, paddingTop: SPACING.xs },
  tileTarget: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADII.button,
  },
  tileLabel: { letterSpacing: -0.2 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.button,
    padding: SPACING.sm,
  },
  cardLabel: { flexShrink: 1 },
});
