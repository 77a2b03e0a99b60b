import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useTheme } from '@/hooks/useTheme';
import { hasStatus, NetworkError } from '@/services/api/errors';
import type { PhotoSize } from '@/services/photos/photo-files';

type PhotoImageProps = {
  readonly photoId: string;
  readonly size?: PhotoSize;
  readonly contentFit?: 'cover' | 'contain';
  /** Replaces the placeholders while the photo is loading or unavailable. */
  readonly fallback?: ReactNode;
  /** Shows only the icon of a failed download, for a frame that badges overlap. */
  readonly isErrorLabelHidden?: boolean;
  /** Gives the frame its size and radius. */
  readonly style?: StyleProp<ViewStyle>;
};

const FADE_DURATION_MS = 120;

function describeDownloadError(error: Error) {
  if (hasStatus(error, 404)) return { icon: 'hourglass-outline', labelKey: 'notArrived' } as const;
  if (error instanceof NetworkError)
    return { icon: 'cloud-offline-outline', labelKey: 'notDownloaded' } as const;
  return { icon: 'alert-circle-outline', labelKey: 'notLoaded' } as const;
}

/** A photo from this device, the cache or the server. Decorative: label the control around it. */
export function PhotoImage({
  photoId,
  size = 'thumbnail',
  contentFit = 'cover',
  fallback,
  isErrorLabelHidden = false,
  style,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const { data: uri, error } = usePhotoUri(photoId, size);

  function renderPlaceholder(): ReactNode {
    if (fallback !== undefined) return fallback;
    if (error === null) return <PhotoPlaceholder icon="image-outline" />;
    const { icon, labelKey } = describeDownloadError(error);
    return <PhotoPlaceholder icon={icon} label={isErrorLabelHidden ? undefined : t(labelKey)} />;
  }

  return (
    <View style={[styles.frame, contentFit === 'cover' && { backgroundColor: colors.fill }, style]}>
      {uri === undefined ? (
        renderPlaceholder()
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          contentFit={contentFit}
          // The file is already on disk.
          cachePolicy="memory"
          // A bitmap that is downscaled to its frame blurs when the viewer zooms in.
          allowDownscaling={size === 'thumbnail'}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
