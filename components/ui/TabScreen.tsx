import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { BottomClearanceContext } from '@/context/BottomClearanceContext';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { navigateBack } from '@/utils/navigate-back';

type TabScreenProps = {
  readonly title: string;
  /** Small text beside the title, such as a count. */
  readonly detail?: string;
  readonly actions?: ReactNode;
  /** Fixed below the title: a search field, chips or a segmented control. */
  readonly toolbar?: ReactNode;
  /** For a tab that only the rail lists: phones get a back button. */
  readonly isRailOnly?: boolean;
  /** A `ScreenList` or a `ScreenScrollView`. */
  readonly children: ReactNode;
};

/** Below this width, a large title does not fit between a back button and two actions. */
const LARGE_TITLE_MIN_WIDTH = 380;

export function TabScreen({
  title,
  detail,
  actions,
  toolbar,
  isRailOnly = false,
  children,
}: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { clearance } = useTabBarLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasBackButton = isRailOnly && !isTablet;
  const isTitleSmall = hasBackButton && width / fontScale < LARGE_TITLE_MIN_WIDTH;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.titleRow}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigateBack} />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isTitleSmall ? 'headline' : 'largeTitle'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {detail !== undefined && (
              <Text variant="label" tone="secondary">
                {detail}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {toolbar}
      </View>
      <BottomClearanceContext value={clearance}>{children}</BottomClearanceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingBottom: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.xs,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  // `adjustsFontSizeToFit` does not scale a fixed line height, so iOS can shrink the font to 4 pt without fitting it.
  title: { flexShrink: 1, maxWidth: '100%', lineHeight: undefined },
});
