import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanButton } from '@/components/navigation/ScanButton';
import { TAB_BAR_PROPS } from '@/components/navigation/tab-accessibility';
import { TabItem } from '@/components/navigation/TabItem';
import { LEADING_TABS, TRAILING_TABS, type Tab } from '@/components/navigation/tabs';
import { ContentFade } from '@/components/ui/ContentFade';
import { TranslucentSurface } from '@/components/ui/TranslucentSurface';
import { SIZES, SPACING } from '@/constants/layout';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

export function FloatingTabBar(bar: BottomTabBarProps): ReactElement {
  const { bottomOffset } = useTabBarLayout();
  const { colors } = useTheme();

  // A tablist may contain only tabs, so the Scan button sits between two of them.
  function renderTabs(tabs: readonly Tab[]): ReactElement {
    return (
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <View key={tab.routeName} style={styles.cell}>
            <TabItem tab={tab} bar={bar} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      {/* Hides the content below the bar, where it would cross the home indicator. */}
      <View style={[styles.backdrop, { height: bottomOffset, backgroundColor: colors.background }]}>
        <ContentFade height={SIZES.tabBar} />
      </View>
      <View {...TAB_BAR_PROPS} style={[styles.container, { bottom: bottomOffset }]}>
        <TranslucentSurface borderRadius={SIZES.tabBar / 2} style={styles.bar}>
          {renderTabs(LEADING_TABS)}
          <ScanButton />
          {renderTabs(TRAILING_TABS)}
        </TranslucentSurface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: SPACING.sm,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
