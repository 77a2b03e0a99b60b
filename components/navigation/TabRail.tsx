import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RailFooter } from '@/components/navigation/RailFooter';
import { ScanButton } from '@/components/navigation/ScanButton';
import { TAB_BAR_PROPS } from '@/components/navigation/tab-accessibility';
import { TabItem } from '@/components/navigation/TabItem';
import { ALL_TABS } from '@/components/navigation/tabs';
import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function TabRail(bar: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const padding = { paddingTop: bar.insets.top + SPACING.lg, paddingBottom: bar.insets.bottom + SPACING.lg };

  return (
    <View style={[styles.rail, { backgroundColor: colors.surface }]}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.content, padding]}>
        <ScanButton />
        <View {...TAB_BAR_PROPS} style={styles.tabs}>
          <View role="tablist">
            {ALL_TABS.map((tab) => (
              <TabItem key={tab.routeName} tab={tab} bar={bar} />
            ))}
          </View>
        </View>
        <RailFooter />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: SIZES.rail },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACING.md },
  tabs: { alignSelf: 'stretch' },
});
