import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FIXED_COLORS, type Theme, type Tone } from '@/constants/theme';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextTone = Tone | 'default' | 'secondary' | 'onPrimary' | 'white';

export type TextProps = NativeTextProps & {
  readonly variant?: TextVariant;
  readonly tone?: TextTone;
  readonly isMono?: boolean;
  readonly isCentered?: boolean;
};

export function getToneColor(theme: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return theme.colors.text;
    case 'secondary':
      return theme.colors.secondaryText;
    case 'onPrimary':
      return theme.colors.onPrimary;
    case 'white':
      return FIXED_COLORS.white;
    default:
      return theme.tones[tone].foreground;
  }
}

export function Text({
  variant = 'body',
  tone = 'default',
  isMono,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const color = getToneColor(useTheme(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color }, isMono && styles.mono, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: FONTS.mono },
  centered: { textAlign: 'center' },
});
