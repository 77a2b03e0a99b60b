import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { DisplayedPhoto } from '@/components/photos/PhotoTile';
import { usePhotoGestures } from '@/hooks/photos/usePhotoGestures';

type PhotoPagerProps = {
  readonly photos: readonly DisplayedPhoto[];
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
  readonly onDismiss: () => void;
};

/** The pages of `PhotoViewer`. Only the current page and its neighbours are loaded. */
export function PhotoPager({ photos, ...gestureOptions }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('photos');
  const { width, height } = useWindowDimensions();
  const { pageIndex } = gestureOptions;
  const { gesture, pagerStyle, zoomStyle } = usePhotoGestures({
    width,
    height,
    pageCount: photos.length,
    ...gestureOptions,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('position', { number: pageIndex + 1, total: photos.length })}
        collapsable={false}
        style={styles.clipped}
      >
        <Animated.View pointerEvents="none" style={[styles.fill, pagerStyle]}>
          {photos.map(
            ({ id }, index) =>
              Math.abs(index - pageIndex) <= 1 && (
                <View key={id} style={[styles.page, { left: index * width, width }]}>
                  <Animated.View style={[styles.fill, zoomStyle]}>
                    <PhotoImage
                      photoId={id}
                      size="full"
                      contentFit="contain"
                      fallback={<PhotoImage photoId={id} contentFit="contain" style={styles.fill} />}
                      style={styles.fill}
                    />
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clipped: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
