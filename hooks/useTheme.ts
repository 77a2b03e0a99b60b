import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

export function useTheme(): Theme {
  const deviceScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? deviceScheme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
