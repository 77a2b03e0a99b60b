import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SetupChecklist } from '@/components/admin/SetupChecklist';
import { AttentionSection } from '@/components/home/AttentionSection';
import { CountCards } from '@/components/home/CountCards';
import { HeldAssetsSection } from '@/components/home/HeldAssetsSection';
import { HomeHeader } from '@/components/home/HomeHeader';
import { QuickActions } from '@/components/home/QuickActions';
import { UnconfirmedCalls } from '@/components/stock/UnconfirmedCalls';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { RADII, SPACING } from '@/constants/layout';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

export function HomeScreen(): ReactElement {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const { clearance } = useTabBarLayout();
  const sectionStyle = [styles.section, isTablet && styles.fill];

  return (
    <View style={styles.fill}>
      {!isTablet && <FocusedStatusBar />}
      <HomeHeader />
      <View
        style={[styles.fill, !isTablet && styles.overlappingPage, { backgroundColor: colors.background }]}
      >
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: clearance + SPACING.page }]}>
          <UnconfirmedCalls />
          <SetupChecklist />
          <CountCards />
          <QuickActions />
          <View style={[styles.sections, isTablet && styles.columns]}>
            <View style={sectionStyle}>
              <AttentionSection />
            </View>
            <View style={sectionStyle}>
              <HeldAssetsSection />
            </View>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlappingPage: {
    overflow: 'hidden',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.page },
  sections: { gap: SPACING.page },
  columns: { flexDirection: 'row', paddingTop: SPACING.md },
  section: { gap: SPACING.md },
});
