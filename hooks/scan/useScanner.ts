import { Mutex } from 'async-mutex';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { normaliseCode } from '@/domain/assets/normalise-code';
import { createRepeatFilter } from '@/domain/scan/create-repeat-filter';
import { useCameraAccess, type CameraAccess } from '@/hooks/scan/useCameraAccess';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { describeFailure } from '@/services/api/errors';
import type { HapticPattern } from '@/services/services';
import { useIsPhotoPickerOpen } from '@/store/photo-picker-store';

/** `flagged` is a find that asks the user for a decision. `unknown` also covers a code that was refused. */
export type ScanOutcome = 'found' | 'flagged' | 'repeated' | 'unknown';

export type ScanFeedback = { outcome: ScanOutcome; message: string };

/** Receives the normalised code. Calls never overlap, a thrown error is shown as feedback, and null shows none. */
export type ScanHandler = (code: string) => ScanFeedback | null | Promise<ScanFeedback | null>;

export type ScannerState = {
  access: CameraAccess;
  /** False while the scanner is paused, its screen is covered or the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  feedback: ScanFeedback | null;
  toggleTorch(): void;
  submitCameraCode(code: string): void;
  submitTypedCode(code: string): void;
};

const HAPTIC_PATTERNS: Record<ScanOutcome, HapticPattern> = {
  found: 'success',
  flagged: 'warning',
  repeated: 'warning',
  unknown: 'error',
};

const FEEDBACK_DURATION_MS = 4000;

/** Shared by all scanners, so that the torch is still on for the next label in a dark room. */
const useTorchStore = create(() => ({ isTorchOn: false }));

export function useScanner(onScan: ScanHandler, isPaused: boolean): ScannerState {
  const { playHaptic, getCurrentTime } = useServices();
  const getFailureMessage = useFailureMessage();
  const access = useCameraAccess();
  const isPhotoPickerOpen = useIsPhotoPickerOpen();
  const isActive = useIsFocused() && access.isInForeground && !isPaused && !isPhotoPickerOpen;
  const { isTorchOn } = useTorchStore();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [isNewScan] = useState(createRepeatFilter);
  const [mutex] = useState(() => new Mutex());

  // A scan that waited for the mutex must use the handler of the latest render.
  const onScanRef = useRef(onScan);
  useLayoutEffect(() => {
    onScanRef.current = onScan;
  });

  useEffect(() => {
    if (feedback === null) return undefined;
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  async function submitCode(rawCode: string): Promise<void> {
    const code = normaliseCode(rawCode);
    if (code === '') return;
    const result = await mutex
      .runExclusive(() => onScanRef.current(code))
      .catch((error: unknown): ScanFeedback => ({
        outcome: 'unknown',
        message: getFailureMessage(describeFailure(error)),
      }));
    if (result === null) return;
    setFeedback(result);
    playHaptic(HAPTIC_PATTERNS[result.outcome]);
    AccessibilityInfo.announceForAccessibility(result.message);
  }

  return {
    access,
    isActive,
    isTorchOn,
    feedback,
    toggleTorch: () => useTorchStore.setState({ isTorchOn: !isTorchOn }),
    submitCameraCode(code) {
      if (isNewScan(code, getCurrentTime())) void submitCode(code);
    },
    submitTypedCode: (code) => void submitCode(code),
  };
}
