import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentFade } from '@/components/ui/ContentFade';
import { IconButton } from '@/components/ui/IconButton';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { BottomClearanceContext } from '@/context/BottomClearanceContext';
import { FieldErrorContext } from '@/context/FieldErrorContext';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useTheme } from '@/hooks/useTheme';

export type SheetPanelProps = {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  /** Fixed below the content, above the keyboard. */
  readonly footer?: ReactNode;
  /** `scroll` fits its children and scrolls them. `fill` is full height, for a child that scrolls itself. */
  readonly layout?: 'scroll' | 'fill';
  readonly children: ReactNode;
};

const DISMISS_DISTANCE = 90;

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  layout = 'scroll',
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS * 2 }));
    });

  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.background, borderColor: colors.border, marginTop: insets.top + SPACING.md },
    isTablet
      ? [styles.centeredPanel, { marginBottom: insets.bottom + SPACING.md }]
      : { paddingBottom: insets.bottom },
    layout === 'fill' && styles.fill,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.container, isTablet && styles.centeredContainer]}
    >
      <Animated.View style={[panelStyle, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={[styles.header, isTablet && styles.centeredHeader]}>
            {!isTablet && <View style={[styles.grabber, { backgroundColor: colors.strongBorder }]} />}
            <View style={styles.titleRow}>
              <View style={styles.fill}>
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" tone="secondary">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <FieldErrorContext value={null}>
          <BottomClearanceContext value={0}>
            {layout === 'fill' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
          </BottomClearanceContext>
        </FieldErrorContext>
        {Boolean(footer) && (
          <View style={[styles.footer, isTablet && styles.centeredFooter]}>
            <ContentFade height={SPACING.lg} />
            {footer}
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  centeredPanel: { maxHeight: 760, borderRadius: RADII.sheet },
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.page,
  },
  centeredHeader: { paddingTop: SPACING.page },
  grabber: { alignSelf: 'center', width: 38, height: 5, borderRadius: RADII.full },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.page,
  },
  centeredFooter: { paddingBottom: SPACING.page },
});
