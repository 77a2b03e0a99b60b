import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  JetBrainsMono_400Regular,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
  heading: 'SpaceGrotesk_600SemiBold',
  title: 'SpaceGrotesk_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.title, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  largeTitle: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.title, fontSize: 25, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: FONTS.mono, fontSize: 12.5, lineHeight: 18 },
  micro: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  number: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
  largeNumber: { fontFamily: FONTS.semibold, fontSize: 56, lineHeight: 66, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;

/** For the title of a screen or a sheet, which does not scroll away. */
export const MAX_TITLE_FONT_SCALE = 1.4;

/** For text in a shape that cannot grow, such as an avatar or the tab bar. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.2;
