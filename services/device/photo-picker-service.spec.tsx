import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import type { PhotoCameraHandle, PhotoCameraProps } from '@/services/services';

import { photoPickerService } from './photo-picker-service';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('./resize-photo', () => ({ resizePhoto: async (uri: string) => `resized-${uri}` }));

const { PhotoCamera } = photoPickerService;

function renderCamera(props: Partial<PhotoCameraProps>): void {
  render(<PhotoCamera ref={null} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} {...props} />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri: 'a' }) }),
  });
}

it('resizes the photo from the camera', async () => {
  const ref = createRef<PhotoCameraHandle>();
  renderCamera({ ref });

  expect(await ref.current?.capturePhoto()).toBe('resized-a');
});

it('reports that the camera is ready', () => {
  const onReady = jest.fn();
  renderCamera({ onReady });

  fireEvent(screen.root, 'cameraReady');

  expect(onReady).toHaveBeenCalled();
});

it('reports that the camera could not start', () => {
  const onError = jest.fn();
  renderCamera({ onError });

  fireEvent(screen.root, 'mountError', { message: 'In use' });

  expect(onError).toHaveBeenCalled();
});

it('resizes at most maxCount of the picked photos', async () => {
  const assets = [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as ImagePickerResult);

  expect(await photoPickerService.pickPhotos(2)).toEqual({
    uris: ['resized-a', 'resized-b'],
    isTruncated: true,
  });
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerService.pickPhotos(2)).toEqual({ uris: [], isTruncated: false });
});
