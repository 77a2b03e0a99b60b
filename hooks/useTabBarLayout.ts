import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/layout';
import { useIsTablet } from '@/hooks/useIsTablet';

/** `bottomOffset` is the gap below the floating bar; `clearance` is the height that content must keep free. */
export function useTabBarLayout(): { bottomOffset: number; clearance: number } {
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom, SPACING.md);
  return { bottomOffset, clearance: useIsTablet() ? insets.bottom : bottomOffset + SIZES.tabBar };
}
