import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import { useAssetPhotos } from '@/hooks/assets/useAssetPhotos';
import { useTheme } from '@/hooks/useTheme';

type AssetGalleryProps = {
  readonly asset: AssetSummary;
  readonly height: number;
  /** The width of each page of a pager that runs to the screen's edges. Without it, the photos form a mosaic. */
  readonly pageWidth?: number;
  /** Receives an index into the `photos` of `useAssetPhotos`. */
  readonly onOpenPhoto: (index: number) => void;
  readonly onAddPhoto: () => void;
};

/** The asset's photos with the cover first, or its category's icon. */
export function AssetGallery({
  asset,
  height,
  pageWidth,
  onOpenPhoto,
  onAddPhoto,
}: AssetGalleryProps): ReactElement {
  const { t } = useTranslation('photos');
  const { tones } = useTheme();
  const { photos, coverId } = useAssetPhotos(asset);
  const [pageIndex, setPageIndex] = useState(0);
  const isPager = pageWidth !== undefined;
  const photoIds = photos.map(({ id }) => id);
  const otherIds = photoIds.filter((id) => id !== coverId);
  const cornerStyle = [styles.corner, isPager && styles.raisedCorner];

  if (coverId === undefined) {
    return (
      <View
        style={[styles.placeholder, !isPager && styles.tile, { height, backgroundColor: tones.brand.tint }]}
      >
        <Icon name={getCategoryIcon(asset.category_icon)} size={76} tone="brand" />
        {isAssetEditable(asset) && (
          <View pointerEvents="box-none" style={cornerStyle}>
            <IconButton icon="camera-outline" label={t('add')} onPress={onAddPhoto} />
          </View>
        )}
      </View>
    );
  }

  function renderPhoto(photoId: string, index: number): ReactElement {
    return (
      <Touchable
        key={photoId}
        aria-label={t('position', { number: index + 1, total: photos.length })}
        onPress={() => onOpenPhoto(photoIds.indexOf(photoId))}
        style={isPager ? { width: pageWidth, height } : [styles.tile, { flex: index === 0 ? 2 : 1 }]}
      >
        <PhotoImage
          photoId={photoId}
          // The other photos download at full size only when they are reached.
          size={index === pageIndex ? 'full' : 'thumbnail'}
          fallback={index === pageIndex ? <PhotoImage photoId={photoId} style={styles.fill} /> : undefined}
          style={styles.fill}
        />
      </Touchable>
    );
  }

  const hasPendingUpload = photos.some(({ upload_state }) => upload_state === 'pending');
  const position = `${Math.min(pageIndex + 1, photos.length)} / ${photos.length}`;

  return (
    <View style={{ height }}>
      {isPager ? (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.max(Math.round(nativeEvent.contentOffset.x / pageWidth), 0))
          }
        >
          {[coverId, ...otherIds].map(renderPhoto)}
        </ScrollView>
      ) : (
        <View style={[styles.group, styles.row]}>
          {renderPhoto(coverId, 0)}
          {otherIds.length > 0 && (
            <View style={styles.group}>
              {otherIds.slice(0, 2).map((id, index) => renderPhoto(id, index + 1))}
            </View>
          )}
        </View>
      )}
      <View pointerEvents="none" style={cornerStyle}>
        {hasPendingUpload && <Pill icon="cloud-upload-outline" label={t('waiting')} />}
        {photos.length > 1 && <Pill icon="images" label={isPager ? position : String(photos.length)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { flex: 1, gap: SPACING.md },
  row: { flexDirection: 'row' },
  tile: { borderRadius: RADII.card, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  // The sheet below overlaps a pager by its corner radius.
  raisedCorner: { right: SPACING.page, bottom: RADII.sheet + SPACING.md },
});
