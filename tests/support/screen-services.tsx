import { act } from '@testing-library/react-native';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  BarcodeCameraProps,
  DatePickerProps,
  PhotoCameraProps,
  Position,
  Services,
} from '@/services/services';
import { createNodeServices, type NodeServices } from '@/tests/support/node-services';

export type ScreenServices = Services & NodeServices;

export const PHOTO_URI = 'data:image/jpeg;base64,/9j/';

const runningCameras = new Set<BarcodeCameraProps['onCodeRead']>();

/** Shows a label with `code` to every mounted camera. */
export async function scanCode(code: string): Promise<void> {
  if (runningCameras.size === 0) throw new Error('scanCode requires a mounted BarcodeCamera');
  await act(async () => [...runningCameras].forEach((onCodeRead) => onCodeRead(code)));
}

function BarcodeCamera({ onCodeRead }: BarcodeCameraProps): ReactElement {
  useEffect(() => {
    runningCameras.add(onCodeRead);
    return () => void runningCameras.delete(onCodeRead);
  }, [onCodeRead]);
  return <View testID="barcode-camera" />;
}

export function PhotoCamera({ ref, onReady }: PhotoCameraProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => PHOTO_URI }));
  useEffect(() => onReady(), [onReady]);
  return <View />;
}

/** Select a day with `fireEvent(screen.getByTestId('date-picker'), 'select', day)`, then press Done. */
function DatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}

/** A device that grants every permission, has a position fix, and whose user cancels every picker. */
export function createScreenServices(overrides: Partial<ScreenServices> = {}): ScreenServices {
  const getPosition = (): Position => ({
    lat: -26.2041,
    lng: 28.0473,
    accuracyMetres: 6,
    timestamp: Date.now(),
  });
  return {
    ...createNodeServices(),
    defaultServerUrl: 'http://127.0.0.1',
    getDeviceLocales: () => ['en-GB'],
    location: {
      requestPermission: async () => 'granted',
      getCurrentPosition: async () => getPosition(),
      async watchPosition(listener) {
        listener(getPosition());
        return () => undefined;
      },
    },
    scanner: { requestPermission: async () => 'granted', BarcodeCamera },
    photoPicker: { PhotoCamera, pickPhotos: async () => ({ uris: [], isTruncated: false }) },
    datePicker: { presentation: 'inline', DatePicker },
    documents: { pickDocument: async () => null, shareFile: jest.fn(async () => undefined) },
    shareText: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    ...overrides,
  };
}
