import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/layout';
import { useOverlayPresence } from '@/hooks/useOverlayPresence';
import { useTheme } from '@/hooks/useTheme';

type OverlayProps = {
  readonly isOpen: boolean;
  readonly label: string;
  /** How far below its position the content starts and ends, in points. */
  readonly slideDistance: number;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  readonly onClose: () => void;
  readonly onClosed?: () => void;
  /** Rendered above `children` and not animated. */
  readonly foreground?: ReactNode;
  readonly children: ReactNode;
};

const IsParentOpenContext = createContext(true);

/** The modal window under `Sheet` and `ConfirmDialog`. */
export function Overlay({
  isOpen,
  label,
  slideDistance,
  onClose,
  onClosed,
  foreground,
  children,
}: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const isMounted = useOverlayPresence(isOpen, onClosed);
  const isParentOpen = useContext(IsParentOpenContext);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  // The owner usually clears its state on closing; the exit animation shows the last open content.
  const [openChildren, setOpenChildren] = useState(children);
  if (isOpen && openChildren !== children) setOpenChildren(children);

  useEffect(() => {
    if (isMounted) progress.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }));
  }, [isMounted, isOpen, progress]);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // A nested modal goes first: iOS leaves a modal on screen that is dismissed while it presents another.
  if (!isMounted || !isParentOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={[styles.fill, fadeStyle]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => isOpen && onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          />
          <Animated.View pointerEvents={isOpen ? 'box-none' : 'none'} style={[styles.fill, slideStyle]}>
            <IsParentOpenContext value={isOpen}>{openChildren}</IsParentOpenContext>
          </Animated.View>
        </Animated.View>
        {isOpen && foreground}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
