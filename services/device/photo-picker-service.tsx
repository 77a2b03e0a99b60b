import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { PhotoCameraProps, PhotoPickerService, PhotoPickResult } from '@/services/services';

import { resizePhoto } from './resize-photo';

function PhotoCamera({ ref, isTorchOn, onReady, onError, style }: PhotoCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('capturePhoto was called after CameraView unmounted');
      return resizePhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

// The system photo picker needs no permission.
async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const selection = assets ?? [];
  const uris: string[] = [];
  // The fallback picker of older Android versions ignores `selectionLimit`.
  // Resizing one at a time keeps a single decoded photo in memory.
  for (const { uri } of selection.slice(0, maxCount)) uris.push(await resizePhoto(uri));
  return { uris, isTruncated: selection.length > maxCount };
}

export const photoPickerService: PhotoPickerService = { PhotoCamera, pickPhotos };
