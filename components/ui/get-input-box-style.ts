import type { ViewStyle } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import type { Theme } from '@/constants/theme';

/** The outline that text, select and date fields share. */
export function getInputBoxStyle({ colors, tones }: Theme, hasError: boolean, isFocused = false): ViewStyle {
  const validBorderColor = isFocused ? tones.brand.foreground : colors.border;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.input,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: hasError ? tones.danger.foreground : validBorderColor,
    backgroundColor: colors.input,
  };
}
