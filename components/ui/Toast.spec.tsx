import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Toast } from '@/components/ui/Toast';
import { useToast } from '@/hooks/useToast';
import { renderScreen } from '@/tests/support/render-screen';

function SaveButton(): ReactElement {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.showSuccess('Saved')} />;
}

async function showToast(): Promise<void> {
  await renderScreen(<SaveButton />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

it('queues its announcement for VoiceOver', async () => {
  await showToast();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

it('disappears after 3 seconds', async () => {
  await showToast();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('moves to the top of the window above a sheet', async () => {
  await renderScreen(
    <Sheet isOpen title="Note" onClose={jest.fn()}>
      <SaveButton />
    </Sheet>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(screen.UNSAFE_getByType(Toast).props.position).toBe('top');
});
