import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MOTION_DURATION_MS } from '@/constants/layout';
import { NATIVE_DISMISSAL_MS } from '@/hooks/useOverlayPresence';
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

function NestedSheets({ onClosed }: { readonly onClosed?: () => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheets = (): void => setIsOpen(false);
  return (
    <Sheet isOpen={isOpen} title="Outer" onClose={closeSheets} onClosed={onClosed}>
      <Sheet isOpen={isOpen} title="Inner" onClose={closeSheets}>
        <Button label="Finish" onPress={closeSheets} />
      </Sheet>
    </Sheet>
  );
}

const finishAnimation = (): Promise<void> => act(() => jest.advanceTimersByTimeAsync(MOTION_DURATION_MS));
const finishDismissal = (): Promise<void> => act(() => jest.advanceTimersByTimeAsync(NATIVE_DISMISSAL_MS));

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
  await finishDismissal();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('presents a dialog from inside the open sheet', async () => {
  await renderScreen(<TwoSheets />);

  await act(async () => void requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }));

  const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
  expect(sheetModal?.findAllByType(Modal)).toHaveLength(2);
});

it('calls onClosed only after the unmounted modal has had time to be dismissed', async () => {
  const onClosed = jest.fn();
  await renderScreen(<NestedSheets onClosed={onClosed} />);

  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  await finishAnimation();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(onClosed).not.toHaveBeenCalled();

  await finishDismissal();
  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('unmounts a nested sheet before the sheet that presents it', async () => {
  await renderScreen(<NestedSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));

  expect(screen.UNSAFE_getByType(Modal).props['aria-label']).toBe('Outer');
});
