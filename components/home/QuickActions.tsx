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
] as const;

const LISTS = [
  { key: 'checkedOut', icon: 'people-outline', path: '/checked-out' },
  { key: 'services', icon: 'construct-outline', path: '/services' },
] as const;

type Shortcut = (typeof ACTIONS | typeof LISTS)[number];

/** A row of tiles that start a job, above the links to two lists. Tablets and enlarged text get cards for all. */
export function QuickActions(): ReactElement {
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();

  return (
    <>
      {isTablet || isCompact ? (
        <ShortcutCards shortcuts={ACTIONS} />
      ) : (
        <View style={styles.tiles}>
          {ACTIONS.map((shortcut) => (
            <ShortcutTile key={shortcut.key} shortcut={shortcut} />
          ))}
        </View>
      )}
      <ShortcutCards shortcuts={LISTS} />
    </>
  );
}

function ShortcutTile({ shortcut: { key, icon, path } }: { readonly shortcut: Shortcut }): ReactElement {
  const { t } = useTranslation('home');
  const label = t(`actions.${key}`);

  return (
    <Touchable aria-label={label} onPress={() => router.navigate(path)} style={styles.tileTarget}>
      <Card style={styles.tile}>
        <Icon name={icon} size={24} />
      </Card>
      <Text variant="label" isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Cards of equal width in one row. Enlarged text sizes each to its label, and wraps the row. */
function ShortcutCards({ shortcuts }: { readonly shortcuts: readonly Shortcut[] }): ReactElement {
  const { t } = useTranslation('home');
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();

  return (
    <View style={styles.cards}>
      {shortcuts.map(({ key, icon, path }) => (
        <Card
          key={key}
          accessibilityLabel={t(`actions.${key}`)}
          onPress={() => router.navigate(path)}
          style={[styles.card, !isCompact && styles.equalCard]}
        >
          <Icon name={icon} size={20} />
          <Text variant={isTablet ? 'control' : 'label'} style={styles.cardLabel}>
            {t(`actions.${key}`)}
          </Text>
        </Card>
      ))}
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
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.input,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
  equalCard: { flexBasis: 0 },
  cardLabel: { flexShrink: 1 },
});
