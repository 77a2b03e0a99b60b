import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SIZES, SPACING } from '@/constants/layout';
import { FieldErrorContext } from '@/context/FieldErrorContext';
import { useScrollToFirstError } from '@/hooks/useScrollToFirstError';
import { useTheme } from '@/hooks/useTheme';

type FormScreenProps = ScreenHeaderProps & {
  /** The content of the `BottomBar`. */
  readonly footer?: ReactNode;
  /** The number of submission attempts. Each one scrolls to the first field with an error. */
  readonly submitCount?: number;
  readonly children: ReactNode;
};

export function FormScreen({
  navigation = 'close',
  footer,
  submitCount = 0,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  const scrollToOffset = useCallback((top: number) => {
    scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.lg, 0) });
  }, []);
  const registerInvalidField = useScrollToFirstError(contentRef, submitCount, scrollToOffset);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenHeader navigation={navigation} {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SIZES.touchTarget}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: SPACING.page + (hasFooter ? 0 : insets.bottom) }]}
        >
          <FieldErrorContext value={registerInvalidField}>{children}</FieldErrorContext>
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    gap: 14,
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.page,
  },
});
