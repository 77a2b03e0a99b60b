import { fireEvent, render, screen } from '@testing-library/react-native';

import { scannerService } from './scanner-service';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { BarcodeCamera } = scannerService;

it('reports the text of a scanned code', () => {
  const onCodeRead = jest.fn();
  render(<BarcodeCamera isTorchOn={false} onCodeRead={onCodeRead} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'code128', data: '00417' });

  expect(onCodeRead).toHaveBeenCalledWith('00417');
});

it("reports the payload of a code instead of Android's display text", () => {
  const onCodeRead = jest.fn();
  render(<BarcodeCamera isTorchOn={false} onCodeRead={onCodeRead} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: '00417', raw: 'TEL:00417' });

  expect(onCodeRead).toHaveBeenCalledWith('TEL:00417');
});

it('turns on the torch', () => {
  render(<BarcodeCamera isTorchOn onCodeRead={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
