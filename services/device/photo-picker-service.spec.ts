import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPickerService } from './photo-picker-service';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./resize-photo', () => ({ resizePhoto: async (uri: string) => `resized-${uri}` }));

it('reports a blocked camera', async () => {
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
