import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { PhotoTile, type DisplayedPhoto } from '@/components/photos/PhotoTile';
import { PhotoViewer, type PhotoActions } from '@/components/photos/PhotoViewer';
import { Banner } from '@/components/ui/Banner';
import { RADII, SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useAction } from '@/hooks/useAction';

type PhotoStripProps = PhotoActions & {
  readonly photos: readonly DisplayedPhoto[];
  /** How many more photos another device has yet to upload. */
  readonly missingCount?: number;
  readonly tileSize?: number;
  /** One line that scrolls, instead of wrapping. */
  readonly isScrollable?: boolean;
  /** Offers `onRemove` on each tile as well as in the viewer, as a form needs. */
  readonly hasRemoveButtons?: boolean;
  /** Follows the photos, such as an `AddPhotoTile`. */
  readonly children?: ReactNode;
};

export const PHOTO_TILE_SIZE = 80;

/** Thumbnails with their upload state. Each opens the viewer. */
export function PhotoStrip({
  photos,
  missingCount = 0,
  tileSize = PHOTO_TILE_SIZE,
  isScrollable = false,
  hasRemoveButtons = false,
  children,
  ...actions
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const account = useAccount();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const failedPhotos = photos.filter(({ upload_state }) => upload_state === 'failed');
  const retry = useAction(() => Promise.all(failedPhotos.map(({ id }) => account.retryPhotos(id))));

  if (photos.length === 0 && openIndex !== null) setOpenIndex(null);
  if (photos.length === 0 && missingCount <= 0 && !children) return null;

  const tiles = (
    <>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={t('position', { number: index + 1, total: photos.length })}
          size={tileSize}
          isCover={photo.id === actions.coverId}
          onPress={() => setOpenIndex(index)}
          onRemove={hasRemoveButtons ? () => actions.onRemove?.(photo.id) : undefined}
        />
      ))}
      {Array.from({ length: missingCount }, (_, index) => (
        <View key={index} style={[styles.missingTile, { width: tileSize, height: tileSize }]}>
          <PhotoPlaceholder icon="hourglass-outline" label={t('notArrived')} />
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
      {failedPhotos.length > 0 && (
        <Banner
          tone="danger"
          message={t('failedCount', { count: failedPhotos.length })}
          action={{ label: t('common:actions.retry'), onPress: () => void retry.run() }}
        />
      )}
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
