import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/constants/layout';

/** Follows the window rather than the device, so rotation and split screen change the result. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
