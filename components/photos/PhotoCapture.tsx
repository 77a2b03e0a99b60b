import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraFrame } from '@/components/photos/CameraFrame';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { ShutterButton } from '@/components/photos/ShutterButton';
import { CameraPermissionNotice } from '@/components/scan/CameraPermissionNotice';
import { TorchButton } from '@/components/scan/TorchButton';
import { Button } from '@/components/ui/Button';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useServices } from '@/context/ServicesContext';
import { usePhotoImport, type PhotoTarget } from '@/hooks/photos/usePhotoImport';
import { isCameraRefused, useCameraAccess } from '@/hooks/scan/useCameraAccess';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import type { PhotoCameraHandle } from '@/services/services';

type PhotoCaptureProps = PhotoTarget & { readonly isOpen: boolean; readonly onClose: () => void };

type CameraScreenProps = Omit<PhotoCaptureProps, 'isOpen'> & {
  readonly onCapturingChange: (isCapturing: boolean) => void;
};

/**
 * The app's own camera, which adds each photo as it is taken. The system's camera would put the app in the
 * background, where Android can end it and lose the photo.
 */
export function PhotoCapture({ isOpen, ...props }: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation('photos');
  // Unmounting the native camera aborts a pending capture, so closing waits for the photo.
  const [isCapturing, setIsCapturing] = useState(false);
  return (
    <Overlay
      isOpen={isOpen || isCapturing}
      label={t('camera.title')}
      slideDistance={0}
      onClose={props.onClose}
      foreground={<FeedbackHost toastPosition="top" />}
    >
      <ColorSchemeContext value="dark">
        <CameraScreen {...props} onCapturingChange={setIsCapturing} />
      </ColorSchemeContext>
    </Overlay>
  );
}

function CameraScreen({
  remainingCount,
  onAdd,
  onCapturingChange,
  onClose,
}: CameraScreenProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { PhotoCamera } = useServices().photoPicker;
  const access = useCameraAccess();
  const importPhotos = usePhotoImport(onAdd);
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoIds, setPhotoIds] = useState<readonly string[]>([]);
  const isLandscape = width > height;
  const lastPhotoId = photoIds.at(-1);
  const title = lastPhotoId ? t('camera.addedCount', { count: photoIds.length }) : t('camera.title');
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingLeft: insets.left,
  };

  const capture = useAction(async () => {
    if (cameraRef.current === null) return;
    const photos = await importPhotos([await cameraRef.current.capturePhoto()]);
    setPhotoIds([...photoIds, ...photos.map(({ id }) => id)]);
    if (photos.length >= remainingCount) onClose();
  });

  useEffect(() => {
    onCapturingChange(capture.isPending);
    return () => onCapturingChange(false);
  }, [capture.isPending, onCapturingChange]);

  return (
    <View style={[styles.screen, padding]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton variant="fill" icon="close" label={t('common:actions.close')} onPress={onClose} />
        <LiveRegion message={title}>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {title}
          </Text>
        </LiveRegion>
        <View style={styles.headerSide}>
          {isReady && (
            <TorchButton isOn={isTorchOn} offVariant="fill" onPress={() => setIsTorchOn(!isTorchOn)} />
          )}
        </View>
      </View>
      {isCameraRefused(access) ? (
        <CameraPermissionNotice access={access} message={t('camera.denied')} />
      ) : (
        <View style={[styles.body, isLandscape && styles.row]}>
          <CameraFrame isLandscape={isLandscape}>
            {access.permission === 'granted' && (
              <PhotoCamera
                ref={cameraRef}
                isTorchOn={isTorchOn}
                onReady={() => setIsReady(true)}
                onError={() => toast.showError(t('camera.unavailable'))}
                style={StyleSheet.absoluteFill}
              />
            )}
          </CameraFrame>
          <View style={[styles.controls, !isLandscape && styles.row]}>
            <View style={styles.control}>
              {lastPhotoId && <PhotoImage photoId={lastPhotoId} style={styles.thumbnail} />}
            </View>
            <ShutterButton isDisabled={!isReady} isCapturing={capture.isPending} onPress={capture.run} />
            <View style={styles.control}>
              {lastPhotoId && <Button size="small" label={t('common:actions.done')} onPress={onClose} />}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.sm, backgroundColor: FIXED_COLORS.black },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
  },
  headerSide: { width: SIZES.touchTarget },
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { minWidth: 160, alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  control: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.tile },
});
