import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_ICONS } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useTheme } from '@/hooks/useTheme';
import { setToast, type ToastContent } from '@/store/feedback-store';

/** `bottom` is above the screen's bottom controls and the keyboard. `top` leaves a sheet's content uncovered. */
export type ToastPosition = 'top' | 'bottom';

type ToastProps = { readonly toast: ToastContent; readonly position: ToastPosition };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Clears the tab bar, and a bottom bar with one button and a status line. */
const BOTTOM_CLEARANCE = 112;

/** Lets touches through except on its action. */
export function Toast({ toast, position }: ToastProps): ReactElement {
  const { shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { kind, message, action } = toast;
  const tone = kind === 'error' ? 'danger' : kind;

  useEffect(() => {
    const isLong = toast.action !== undefined || toast.kind === 'error';
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      enabled={position === 'bottom'}
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[
        styles.container,
        position === 'top' ? { top: insets.top + SPACING.xs } : { bottom: insets.bottom + BOTTOM_CLEARANCE },
      ]}
    >
      <ColorSchemeContext value="dark">
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          pointerEvents="box-none"
          style={[styles.toast, { boxShadow: shadows.floating }]}
        >
          <View role="status" style={styles.content}>
            <Icon name={TONE_ICONS[tone]} tone={tone} />
            <Text variant="control" style={styles.message}>
              {message}
            </Text>
          </View>
          {action && (
            <Button
              variant="text"
              size="medium"
              label={action.label}
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </ColorSchemeContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: DARK_THEME.colors.border,
    backgroundColor: DARK_THEME.colors.fill,
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, maxWidth: SIZES.formMaxWidth },
});
