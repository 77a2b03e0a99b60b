import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { Scanner } from '@/components/scan/Scanner';
import { Text } from '@/components/ui/Text';
import { RuleError } from '@/domain/changes/rule-error';
import type { ScanFeedback, ScanOutcome } from '@/hooks/scan/useScanner';
import type { PermissionStatus } from '@/services/services';
import { requestConfirmation } from '@/store/feedback-store';
import { useIsPhotoPickerOpen } from '@/store/photo-picker-store';
import { renderScreen } from '@/tests/support/render-screen';
import { createScreenServices, scanCode } from '@/tests/support/screen-services';

async function renderScanner(initialPermission: PermissionStatus = 'granted') {
  const onScan = jest.fn((code: string): ScanFeedback => ({ outcome: 'found', message: `Found ${code}` }));
  const requestPermission = jest.fn(async () => initialPermission);
  const openSystemSettings = jest.fn(async () => undefined);
  const listeners = new Set<(isInForeground: boolean) => void>();
  const { services } = await renderScreen(<Scanner title="Scan" onScan={onScan} />, {
    services: {
      scanner: { ...createScreenServices().scanner, requestPermission },
      appState: {
        openSystemSettings,
        subscribeToForeground(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
    },
  });
  const setForeground = (isInForeground: boolean): Promise<void> =>
    act(async () => listeners.forEach((listener) => listener(isInForeground)));
  return { onScan, requestPermission, openSystemSettings, setForeground, playHaptic: services.playHaptic };
}

const findCamera = (): unknown => screen.queryByTestId('barcode-camera', { includeHiddenElements: true });

it('reports a label that stays in view once', async () => {
  const { onScan } = await renderScanner();

  await scanCode('A-1');
  await scanCode('A-1');

  expect(onScan.mock.calls).toEqual([['A-1']]);
});

it.each<[ScanOutcome, string]>([
  ['found', 'success'],
  ['repeated', 'warning'],
  ['unknown', 'error'],
])('announces the outcome %s and plays the haptic %s', async (outcome, pattern) => {
  const { onScan, playHaptic } = await renderScanner();
  onScan.mockReturnValue({ outcome, message: `Was ${outcome}` });

  await scanCode('A-1');

  expect(playHaptic).toHaveBeenCalledWith(pattern);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`Was ${outcome}`);
});

it('shows why a scan was refused', async () => {
  const { onScan } = await renderScanner();
  onScan.mockImplementation(() => {
    throw new RuleError('asset_deleted');
  });

  await scanCode('A-1');

  expect(screen.getByText('This asset was deleted.')).toBeOnTheScreen();
});

it('takes consecutive codes from a keyboard', async () => {
  const { onScan } = await renderScanner();
  fireEvent.press(screen.getByRole('button', { name: 'Show keyboard entry' }));

  for (const text of [' A-1\r', '', 'A-2']) {
    fireEvent.changeText(screen.getByLabelText('Type a code'), text);
    fireEvent(screen.getByLabelText('Type a code'), 'submitEditing');
  }

  await waitFor(() => expect(onScan.mock.calls).toEqual([['A-1'], ['A-2']]));
});

it('listens for a keyboard scanner without opening the soft keyboard', async () => {
  await renderScanner();

  expect(screen.getByTestId('keyboard-scanner-input', { includeHiddenElements: true }).props).toMatchObject({
    autoFocus: true,
    showSoftInputOnFocus: false,
  });
});

it('does not let a tap on the panel blur the input of a keyboard scanner', async () => {
  await renderScreen(
    <Scanner title="Scan" onScan={jest.fn()}>
      <Text>Results</Text>
    </Scanner>,
  );
  await screen.findByTestId('barcode-camera');

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('always');
});

it('stops the camera in the background', async () => {
  const { setForeground } = await renderScanner();
  expect(findCamera()).not.toBeNull();

  await setForeground(false);

  expect(findCamera()).toBeNull();
});

it('stops the camera below another screen', async () => {
  await renderScanner();

  await act(async () => router.push('/asset/1'));

  expect(findCamera()).toBeNull();
});

it('stops the camera below a dialog', async () => {
  await renderScanner();

  await act(async () => void requestConfirmation({ title: 'Undo?', confirmLabel: 'Undo' }));

  expect(findCamera()).toBeNull();
});

it('stops the camera until the photo picker returns', async () => {
  await renderScanner();

  await act(async () => useIsPhotoPickerOpen.setState(true));
  expect(findCamera()).toBeNull();

  await act(async () => useIsPhotoPickerOpen.setState(false));
  expect(findCamera()).not.toBeNull();
});

it('offers typed entry and the settings when the camera is blocked', async () => {
  const { openSystemSettings } = await renderScanner('blocked');

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(screen.getByLabelText('Type a code')).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

it('starts the camera on returning from the settings with the permission', async () => {
  const { requestPermission, setForeground } = await renderScanner('blocked');
  requestPermission.mockResolvedValue('granted');

  await setForeground(true);

  expect(findCamera()).not.toBeNull();
});

it('does not repeat a declined prompt on returning to the foreground', async () => {
  const { requestPermission, setForeground } = await renderScanner('denied');

  await setForeground(true);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
