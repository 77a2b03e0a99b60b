import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 300;

/** True when enlarged text leaves too little width for side-by-side content, which should then stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_MAX_WIDTH;
}
