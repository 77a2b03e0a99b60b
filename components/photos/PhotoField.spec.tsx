import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { PhotoField } from '@/components/photos/PhotoField';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { PhotoPickResult } from '@/services/services';
import { pressControl } from '@/tests/support/asset-screens';
import { renderScreen } from '@/tests/support/render-screen';
import { createScreenServices, PHOTO_URI, PhotoCamera } from '@/tests/support/screen-services';

function PhotoForm(): ReactElement {
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const [coverId, setCoverId] = useState<string | null>(null);
  return <PhotoField photos={photos} coverId={coverId} onChange={setPhotos} onCoverChange={setCoverId} />;
}

function buildSelection(photoCount: number): PhotoPickResult {
  return { uris: Array.from({ length: photoCount }, () => PHOTO_URI), isTruncated: false };
}

async function chooseFromGallery(result: PhotoPickResult | Promise<PhotoPickResult>): Promise<void> {
  const pickPhotos = async (): Promise<PhotoPickResult> => result;
  await renderScreen(<PhotoForm />, { services: { photoPicker: { PhotoCamera, pickPhotos } } });
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(await screen.findByText('Choose from gallery'));
}

async function openCamera(): Promise<void> {
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await waitFor(() => expect(screen.getByLabelText('Take photo')).toBeEnabled());
}

it('takes the first 10 photos of a larger selection', async () => {
  await chooseFromGallery({ ...buildSelection(10), isTruncated: true });

  expect(await screen.findByLabelText('Photo 10 of 10')).toBeOnTheScreen();
  expect(screen.getByText('There was room for only 10 more photos.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('shows progress until the picked photos are ready', async () => {
  let finishResizing = (_result: PhotoPickResult): void => undefined;
  await chooseFromGallery(new Promise((resolve) => (finishResizing = resolve)));
  expect(await screen.findByText('Adding photos…')).toBeOnTheScreen();

  finishResizing(buildSelection(1));

  await screen.findByLabelText('Photo 1 of 1');
  expect(screen.queryByText('Adding photos…')).toBeNull();
});

it('removes a photo', async () => {
  await chooseFromGallery(buildSelection(2));

  fireEvent.press(await screen.findByLabelText('Remove: Photo 1 of 2'));

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

it('sets the cover from the viewer', async () => {
  await chooseFromGallery(buildSelection(2));
  fireEvent.press(await screen.findByLabelText('Photo 1 of 2'));

  fireEvent.press(await screen.findByLabelText('Next photo'));
  fireEvent.press(screen.getByText('Use as cover'));

  expect(await screen.findByLabelText('Photo 2 of 2, Cover')).toBeOnTheScreen();
});

it('adds each photo from the camera as it is taken', async () => {
  await renderScreen(<PhotoForm />);
  await openCamera();

  await pressControl('Take photo');
  await screen.findByText('1 photo added');
  await pressControl('Take photo');
  await screen.findByText('2 photos added');

  expect(screen.getByLabelText('Photo 2 of 2', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('closes the camera at the photo limit', async () => {
  await chooseFromGallery(buildSelection(9));
  await screen.findByLabelText('Photo 9 of 9');
  await openCamera();

  await pressControl('Take photo');

  await waitFor(() => expect(screen.queryByLabelText('Take photo')).toBeNull());
  expect(screen.getByLabelText('Photo 10 of 10')).toBeOnTheScreen();
});

it('links to the settings when the camera is blocked', async () => {
  const { scanner } = createScreenServices();
  await renderScreen(<PhotoForm />, {
    services: { scanner: { ...scanner, requestPermission: async () => 'blocked' } },
  });

  await pressControl('Add photo');
  await pressControl('Take a photo');

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

it('does not reopen the viewer for a photo that is added after the last one was removed', async () => {
  await chooseFromGallery(buildSelection(1));
  await pressControl('Photo 1 of 1');
  await pressControl('Remove photo');

  await pressControl('Add photo');
  await pressControl('Choose from gallery');

  await screen.findByLabelText('Remove: Photo 1 of 1');
  expect(screen.queryByLabelText('Remove photo')).toBeNull();
});
