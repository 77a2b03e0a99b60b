import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MOTION_DURATION_MS } from '@/constants/layout';
import { requestConfirmation } from '@/store/feedback-store';
import { renderScreen } from '@/tests/support/render-screen';

function TwoSheets(): ReactElement {
  const [openName, setOpenName] = useState<string | null>('First');
  return (
    <>
      {['First', 'Second'].map((name) => (
        <Sheet key={name} isOpen={openName === name} title={name} onClose={() => setOpenName(null)}>
          <Button label="Next" onPress={() => setOpenName('Second')} />
        </Sheet>
      ))}
    </>
  );
}

const finishAnimation = (): Promise<void> => act(() => jest.advanceTimersByTimeAsync(MOTION_DURATION_MS));

it("closes on Android's back button", async () => {
  await renderScreen(<TwoSheets />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await finishAnimation();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('presents a sibling sheet only after the first one is gone', async () => {
  await renderScreen(<TwoSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(screen.queryByText('Second')).toBeNull();

  await finishAnimation();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('presents a dialog from inside the open sheet', async () => {
  await renderScreen(<TwoSheets />);

  await act(async () => void requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }));

  const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
  expect(sheetModal?.findAllByType(Modal)).toHaveLength(2);
});
