import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import type { BarcodeCameraProps, ScannerService } from '@/services/services';

import { resolvePermission } from './resolve-permission';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
  ],
};

function BarcodeCamera({ isTorchOn, onCodeRead, style }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android `data` is a display text that can omit parts of the payload. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCodeRead(raw ?? data)}
    />
  );
}

export const scannerService: ScannerService = {
  requestPermission: () =>
    resolvePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  BarcodeCamera,
};
