import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_THEME } from '@/constants/theme';

type CameraFrameProps = { readonly isLandscape: boolean; readonly children: ReactNode };

const PHOTO_ASPECT_RATIO = 4 / 3;

/** The largest box in the shape of a photo that fits, so that the preview shows what the photo will hold. */
export function CameraFrame({ isLandscape, children }: CameraFrameProps): ReactElement {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const aspectRatio = isLandscape ? PHOTO_ASPECT_RATIO : 1 / PHOTO_ASPECT_RATIO;
  const width = Math.min(area.width, area.height * aspectRatio);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={[styles.frame, { width, aspectRatio }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { overflow: 'hidden', backgroundColor: DARK_THEME.colors.surface },
});
