import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickerService, PhotoPickResult } from '@/services/services';

import { resizePhoto } from './resize-photo';
import { resolvePermission } from './resolve-permission';

async function resizePickedPhotos(assets: readonly ImagePicker.ImagePickerAsset[]): Promise<PhotoPickResult> {
  const uris: string[] = [];
  // One at a time, to keep a single decoded photo in memory.
  for (const asset of assets) uris.push(await resizePhoto(asset.uri));
  return { status: 'picked', uris };
}

/** Up to Android 9, `launchCameraAsync` also prompts for the storage permission, and rejects when it is refused. */
function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

export const photoPickerService: PhotoPickerService = {
  async takePhoto() {
    const status = await resolvePermission(
      ImagePicker.getCameraPermissionsAsync,
      ImagePicker.requestCameraPermissionsAsync,
    );
    if (status !== 'granted') return { status };
    try {
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
      return await resizePickedPhotos(assets ?? []);
    } catch (error) {
      if (isPermissionRejection(error)) return { status: 'denied' };
      throw error;
    }
  },

  // The system photo picker needs no permission.
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The fallback picker of older Android versions ignores `selectionLimit`.
    return resizePickedPhotos(assets?.slice(0, maxCount) ?? []);
  },
};
