import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import type { UploadState } from '@/db/photos/photo-uploads';
import { useSyncActivity } from '@/hooks/sync/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';

/** A `ListedPhoto`, or a `DraftPhoto`, which has no upload state. */
export type DisplayedPhoto = { readonly id: string; readonly upload_state?: UploadState };

type PhotoTileProps = {
  readonly photo: DisplayedPhoto;
  readonly label: string;
  readonly size: number;
  readonly isCover: boolean;
  readonly onPress: () => void;
  readonly onRemove?: () => void;
};

const BADGE_SIZE = 24;

export function PhotoTile({ photo, label, size, isCover, onPress, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const { tones } = useTheme();
  const isUploading = useSyncActivity(({ uploadingPhotoId }) => uploadingPhotoId === photo.id);
  const isPending = photo.upload_state === 'pending';
  const isFailed = photo.upload_state === 'failed';
  const labelParts = [
    label,
    isCover && t('cover'),
    isPending && t(isUploading ? 'uploading' : 'waiting'),
    isFailed && t('failed'),
  ];

  return (
    <View style={{ width: size, height: size }}>
      <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.tile}>
        <PhotoImage photoId={photo.id} isErrorLabelHidden style={styles.image} />
        {isCover && (
          <View style={[styles.badge, styles.coverBadge]}>
            <Text variant="micro" tone="white" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
              {t('cover')}
            </Text>
          </View>
        )}
        {isPending && (
          <View style={[styles.badge, styles.stateBadge]}>
            {isUploading ? (
              <ActivityIndicator aria-hidden size="small" color={FIXED_COLORS.white} />
            ) : (
              <Icon name="cloud-upload-outline" size={14} tone="white" />
            )}
          </View>
        )}
        {isFailed && (
          <View style={[styles.badge, styles.stateBadge, { backgroundColor: tones.danger.tint }]}>
            <Icon name="alert" size={16} tone="danger" />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('removeNamed', { label })} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.badge}>
            <Icon name="close" size={15} tone="white" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  image: { flex: 1, borderRadius: RADII.tile },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.scrim,
  },
  coverBadge: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  stateBadge: { position: 'absolute', left: SPACING.xs, top: SPACING.xs },
  removeButton: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
