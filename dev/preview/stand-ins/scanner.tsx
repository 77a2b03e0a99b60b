import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BarcodeCameraProps, ScannerService } from '@/services/services';

import { getSettings } from '../settings-store';

// A camera reports a label on every frame, so the app must cope with repeats here too.
const FRAMES_PER_SCAN = 3;
const FRAME_INTERVAL_MS = 40;
const BAR_WIDTHS = [...'21132112311213211231122131121321123112132112311221'].map(Number);

const runningCameras = new Set<(code: string) => void>();

export function isCameraRunning(): boolean {
  return runningCameras.size > 0;
}

export async function scanCode(code: string): Promise<void> {
  for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex += 1) {
    for (const readCode of [...runningCameras]) readCode(code);
    await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}

function BarcodeCamera({ isTorchOn, onCodeRead, style }: BarcodeCameraProps): ReactElement {
  const [labelCode, setLabelCode] = useState('');
  // The status bar moves the viewfinder below the centre of the picture.
  const labelOffset = useSafeAreaInsets().top / 3;
  const readCode = useEffectEvent((code: string) => {
    setLabelCode(code);
    onCodeRead(code);
  });

  useEffect(() => {
    const listener = (code: string): void => readCode(code);
    runningCameras.add(listener);
    return () => void runningCameras.delete(listener);
  }, []);

  // The label's caption is generated content, so that tests do not mistake it for the app's own text.
  return (
    <View style={style} aria-hidden>
      <div className="camera-view" data-torch={isTorchOn}>
        <div className="camera-label" data-code={labelCode} style={{ marginTop: labelOffset }}>
          {BAR_WIDTHS.map((width, index) => (
            <i key={index} style={{ flexGrow: width }} />
          ))}
        </div>
      </div>
    </View>
  );
}

export const scannerStandIn: ScannerService = {
  requestPermission: async () => getSettings().cameraPermission,
  BarcodeCamera,
};
