import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SIZES, SPACING } from '@/constants/layout';
import { BottomClearanceContext } from '@/context/BottomClearanceContext';
import { useTheme } from '@/hooks/useTheme';

type StackScreenProps = ScreenHeaderProps & {
  /** Fixed below the header: a search field, chips or a segmented control. */
  readonly toolbar?: ReactNode;
  /** The content of the `BottomBar`. */
  readonly footer?: ReactNode;
  /** A `ScreenScrollView`, a `ScreenList` or a `QueryState` around one. */
  readonly children: ReactNode;
};

export function StackScreen({ toolbar, footer, children, ...headerProps }: StackScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
        <BottomClearanceContext value={hasFooter ? 0 : insets.bottom}>{children}</BottomClearanceContext>
      </View>
      {hasFooter && <BottomBar maxWidth={SIZES.contentMaxWidth}>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
