import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppLogo } from '@/components/app/AppLogo';
import { Card } from '@/components/ui/Card';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { DARK_THEME, FIXED_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

type AuthScreenProps = {
  readonly title: string;
  readonly subtitle: string;
  /** Sits at the bottom of the page and scrolls with it. */
  readonly footer?: ReactNode;
  /** The content of the card. */
  readonly children: ReactNode;
};

/** Keeps the button below the focused field visible above the keyboard. */
const KEYBOARD_OFFSET = 110;

/** The dark, branded frame of the screens that come before Home. */
export function AuthScreen({ title, subtitle, footer, children }: AuthScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const padding = { paddingTop: insets.top + SPACING.page, paddingBottom: insets.bottom + SPACING.md };

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        <FocusedStatusBar />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <RadialGradient id="glow" cx="22%" cy="0%" fx="22%" fy="0%" r="75%">
                <Stop offset="0" stopColor={FIXED_COLORS.glow} />
                <Stop offset="1" stopColor={DARK_THEME.colors.background} />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#glow)" />
          </Svg>
        </View>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, padding]}
        >
          <View style={styles.content}>
            {!isShortWindow && <AppLogo />}
            <View style={styles.titles}>
              <Text
                role="heading"
                variant={isShortWindow ? 'largeTitle' : 'display'}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
              <Text tone="secondary">{subtitle}</Text>
            </View>
            <Card style={styles.card}>{children}</Card>
          </View>
          {footer}
        </KeyboardAwareScrollView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.background },
  scrollContent: { flexGrow: 1, alignItems: 'center', gap: SPACING.lg, paddingHorizontal: 24 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, width: '100%', maxWidth: 420 },
  card: { gap: SPACING.lg, padding: SPACING.page, borderRadius: RADII.sheet },
  titles: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
