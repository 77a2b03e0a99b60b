import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FailedPhotosBanner } from '@/components/photos/FailedPhotosBanner';
import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { PhotoTile, type DisplayedPhoto } from '@/components/photos/PhotoTile';
import { PhotoViewer, type PhotoActions } from '@/components/photos/PhotoViewer';
import { RADII, SPACING } from '@/constants/layout';
import { usePhotoTileSize } from '@/hooks/photos/usePhotoTileSize';
import { useIsCompact } from '@/hooks/useIsCompact';

type PhotoStripProps = PhotoActions & {
  readonly photos: readonly DisplayedPhoto[];
  /** How many more photos another device has yet to upload. */
  readonly missingCount?: number;
  /** At the default text size. */
  readonly tileSize?: number;
  /** One line that scrolls, instead of wrapping. */
  readonly isScrollable?: boolean;
  /** Offers `onRemove` on each tile as well as in the viewer, as a form needs. */
  readonly hasRemoveButtons?: boolean;
  /** Follows the photos, such as an `AddPhotoTile`. */
  readonly children?: ReactNode;
};

/** Thumbnails with their upload state. Each opens the viewer. */
export function PhotoStrip({
  photos,
  missingCount = 0,
  tileSize,
  isScrollable = false,
  hasRemoveButtons = false,
  children,
  ...actions
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const size = usePhotoTileSize(tileSize);
  const isCompact = useIsCompact();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (photos.length === 0 && missingCount <= 0 && !children && openIndex === null) return null;

  const tiles = (
    <>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={t('position', { number: index + 1, total: photos.length })}
          size={size}
          isCover={photo.id === actions.coverId}
          onPress={() => setOpenIndex(index)}
          onRemove={hasRemoveButtons ? () => actions.onRemove?.(photo.id) : undefined}
        />
      ))}
      {Array.from({ length: missingCount }, (_, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('notArrived')}
          style={[styles.missingTile, { width: size, height: size }]}
        >
          <PhotoPlaceholder icon="hourglass-outline" label={isCompact ? undefined : t('notArrived')} />
        </View>
      ))}
      {children}
    </>
  );

  return (
    <View style={styles.container}>
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
        >
          {tiles}
        </ScrollView>
      ) : (
        <View style={styles.grid}>{tiles}</View>
      )}
      <FailedPhotosBanner photos={photos} />
      <PhotoViewer photos={photos} openIndex={openIndex} onClose={() => setOpenIndex(null)} {...actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  line: { gap: SPACING.sm, paddingRight: SPACING.sm },
  missingTile: { borderRadius: RADII.tile, overflow: 'hidden' },
});
