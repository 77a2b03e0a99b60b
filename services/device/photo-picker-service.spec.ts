import { type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPickerService } from './photo-picker-service';
import { resolvePermission } from './resolve-permission';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('./resolve-permission');
jest.mock('./resize-photo', () => ({ resizePhoto: async (uri: string) => `resized-${uri}` }));

beforeEach(() => jest.mocked(resolvePermission).mockResolvedValue('granted'));

it('resizes the photo from the camera', async () => {
  const assets = [{ uri: 'a' }];
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets } as ImagePickerResult);

  expect(await photoPickerService.takePhoto()).toEqual({ status: 'picked', uris: ['resized-a'] });
});

it('reports the refused storage permission of Android 9 as a denial', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  jest.mocked(launchCameraAsync).mockRejectedValue(error);

  expect(await photoPickerService.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a blocked camera', async () => {
  jest.mocked(resolvePermission).mockResolvedValue('blocked');

  expect(await photoPickerService.takePhoto()).toEqual({ status: 'blocked' });
});

it('resizes at most maxCount of the picked photos', async () => {
  const assets = [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as ImagePickerResult);

  expect(await photoPickerService.pickPhotos(2)).toEqual({
    status: 'picked',
    uris: ['resized-a', 'resized-b'],
  });
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerService.pickPhotos(2)).toEqual({ status: 'picked', uris: [] });
});
