import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { PhotoCapture } from '@/components/photos/PhotoCapture';
import type { PhotoTarget } from '@/hooks/photos/usePhotoImport';
import { renderScreen } from '@/tests/support/render-screen';

function OpenCamera({ onAdd }: Pick<PhotoTarget, 'onAdd'>): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  return <PhotoCapture isOpen={isOpen} remainingCount={10} onAdd={onAdd} onClose={() => setIsOpen(false)} />;
}

async function takePhoto(onAdd: jest.Mock): Promise<void> {
  await renderScreen(<OpenCamera onAdd={onAdd} />);
  await waitFor(() => expect(screen.getByLabelText('Take photo')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Take photo'));
  await waitFor(() => expect(onAdd).toHaveBeenCalled());
}

it('defers closing until a pending capture has finished', async () => {
  let finishSaving = (): void => undefined;
  await takePhoto(jest.fn(() => new Promise<void>((resolve) => (finishSaving = resolve))));

  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();

  finishSaving();
  await waitFor(() => expect(screen.queryByLabelText('Take photo')).toBeNull());
});

it('does not count a photo that failed to save', async () => {
  await takePhoto(jest.fn(async () => false));

  await waitFor(() => expect(screen.getByLabelText('Take photo')).toBeEnabled());

  expect(screen.queryByText('1 photo added')).toBeNull();
});
