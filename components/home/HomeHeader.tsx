import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FIXED_COLORS, GRADIENTS } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useProfile } from '@/hooks/useProfile';
import { getInitials } from '@/utils/get-initials';

function getDayPeriod(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(time).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/**
 * The brand band. On phones the page overlaps its last `RADII.sheet` points. On tablets it is a card, because the
 * status bar also spans the light rail.
 */
export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const topOffset = insets.top + SPACING.sm;
  const { display_name } = useProfile();
  const organisation = useOrganisation();
  const summary = useSyncSummary();
  const dayPeriod = getDayPeriod(useCurrentTime());

  return (
    <LinearGradient
      {...GRADIENTS.band}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.band, isTablet ? [styles.card, { marginTop: topOffset }] : { paddingTop: topOffset }]}
    >
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="label" tone="white" numberOfLines={1}>
            {organisation?.name}
          </Text>
          <Text role="heading" variant="title" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {t(`greeting.${dayPeriod}`, { name: display_name.split(' ')[0] })}
          </Text>
        </View>
        <Touchable
          aria-label={t('openSettings')}
          onPress={() => router.push('/settings')}
          style={styles.avatar}
        >
          <Text variant="labelStrong" tone="white" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {getInitials(display_name)}
          </Text>
        </Touchable>
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={summary.label}
          onPress={() => router.push('/settings')}
          style={styles.badgeTarget}
        >
          <View style={styles.badge}>
            <Icon name={summary.icon} size={15} tone="white" />
            <Text variant="micro" tone="white" style={styles.badgeLabel}>
              {summary.label}
            </Text>
          </View>
        </Touchable>
        <ColorSchemeContext value="light">
          <Touchable
            aria-label={t('common:actions.scan')}
            onPress={() => router.push('/scan')}
            style={styles.scanButton}
          >
            <Icon name="scan" size={17} tone="brand" />
            <Text variant="bodyStrong" tone="brand" maxFontSizeMultiplier={1.4}>
              {t('common:actions.scan')}
            </Text>
          </Touchable>
        </ColorSchemeContext>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: { gap: 10, paddingHorizontal: SPACING.page, paddingBottom: RADII.sheet + 14 },
  card: {
    marginHorizontal: SPACING.page,
    paddingTop: SPACING.page,
    paddingBottom: SPACING.page,
    borderRadius: RADII.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  avatar: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.lightScrim,
  },
  badgeTarget: { flexShrink: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: RADII.button,
    backgroundColor: FIXED_COLORS.lightScrim,
  },
  badgeLabel: { flexShrink: 1 },
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.white,
  },
});
