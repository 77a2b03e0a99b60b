import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoPager } from '@/components/photos/PhotoPager';
import type { DisplayedPhoto } from '@/components/photos/PhotoTile';
import { Button } from '@/components/ui/Button';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

export type PhotoActions = {
  readonly coverId?: string | null;
  /** Adds "Use as cover" to the viewer. */
  readonly onCoverChange?: (photoId: string) => void;
  /** Adds a remove button to the viewer. The caller confirms the removal of a saved photo. */
  readonly onRemove?: (photoId: string) => void;
};

type PhotoViewerProps = PhotoActions & {
  readonly photos: readonly DisplayedPhoto[];
  /** The index of the photo to start on. Null closes the viewer. */
  readonly openIndex: number | null;
  readonly onClose: () => void;
};

/** Photos at full screen, with zoom and swiping. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('photos');
  const { openIndex, photos, onClose } = props;
  const isOpen = openIndex !== null && photos.length > 0;

  // Otherwise the next photo to be added would reopen the viewer.
  useEffect(() => {
    if (openIndex !== null && photos.length === 0) onClose();
  }, [openIndex, photos.length, onClose]);

  return (
    <Overlay
      isOpen={isOpen}
      label={t('label')}
      slideDistance={0}
      onClose={onClose}
      foreground={<FeedbackHost />}
    >
      <ColorSchemeContext value="dark">{isOpen && <ViewerContent {...props} />}</ColorSchemeContext>
    </Overlay>
  );
}

function ViewerContent({
  photos,
  openIndex,
  coverId,
  onCoverChange,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const [requestedIndex, setRequestedIndex] = useState(openIndex ?? 0);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (photo === undefined) return null;

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <PhotoPager photos={photos} pageIndex={index} onPageChange={setRequestedIndex} onDismiss={onClose} />
      <View pointerEvents="box-none" style={[styles.bar, { top: insets.top + SPACING.sm }]}>
        <IconButton variant="fill" icon="close" label={t('common:actions.close')} onPress={onClose} />
        {photo.id === coverId && <Pill tone="brand" icon="star" label={t('cover')} />}
        {photo.id !== coverId && onCoverChange && (
          <Button
            variant="secondary"
            size="small"
            icon="star-outline"
            label={t('useAsCover')}
            onPress={() => onCoverChange(photo.id)}
            style={styles.coverButton}
          />
        )}
        {onRemove && (
          <IconButton
            variant="fill"
            icon="trash-outline"
            label={t('remove')}
            onPress={() => onRemove(photo.id)}
          />
        )}
      </View>
      {photos.length > 1 && (
        <View pointerEvents="box-none" style={[styles.bar, { bottom: insets.bottom + SPACING.md }]}>
          <IconButton
            variant="fill"
            icon="chevron-back"
            label={t('previous')}
            isDisabled={index === 0}
            onPress={() => setRequestedIndex(index - 1)}
          />
          <Pill label={t('position', { number: index + 1, total: photos.length })} />
          <IconButton
            variant="fill"
            icon="chevron-forward"
            label={t('next')}
            isDisabled={index === photos.length - 1}
            onPress={() => setRequestedIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.black },
  bar: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  coverButton: { flexShrink: 1 },
});
