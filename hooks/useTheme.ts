import { useContext } from 'react';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

export function useTheme(): Theme {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_THEME : LIGHT_THEME;
}
