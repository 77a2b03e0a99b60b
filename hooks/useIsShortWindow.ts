import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 580;

/** True when the window, measured at the text's scale, is so short that a picture would push controls out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_MAX_HEIGHT;
}
