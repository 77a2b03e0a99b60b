import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type BottomBarProps = {
  readonly children: ReactNode;
  /** The width limit of the content above the bar, so that both align on a tablet. */
  readonly maxWidth?: number;
  /** Reports the height that stays visible above the keyboard. */
  readonly onHeightChange?: (height: number) => void;
};

/** Holds a screen's main action above the safe area and the keyboard. */
export function BottomBar({
  children,
  maxWidth = SIZES.formMaxWidth,
  onHeightChange,
}: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, backgroundColor: colors.bar, borderColor: colors.border },
        ]}
      >
        <View
          style={[styles.content, { maxWidth }]}
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  content: {
    gap: SPACING.sm,
    width: '100%',
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
  },
});
