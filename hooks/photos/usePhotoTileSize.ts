import { useWindowDimensions } from 'react-native';

import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';

const DEFAULT_TILE_SIZE = 80;

/** The side of a photo tile, which grows with the text inside it. */
export function usePhotoTileSize(baseSize = DEFAULT_TILE_SIZE): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(baseSize * Math.min(Math.max(fontScale, 1), MAX_CONSTRAINED_FONT_SCALE));
}
