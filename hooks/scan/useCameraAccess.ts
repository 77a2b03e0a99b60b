import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PermissionStatus } from '@/services/services';

export type CameraAccess = {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  isInForeground: boolean;
  requestPermission(): void;
  openSettings(): void;
};

/** Asks for the camera on mounting, and again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { scanner, appState } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [isInForeground, setIsInForeground] = useState(true);
  const isInSettingsRef = useRef(false);

  const requestPermission = useCallback(() => {
    scanner.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [scanner]);

  const handleForegroundChange = useEffectEvent((isNowInForeground: boolean) => {
    setIsInForeground(isNowInForeground);
    if (!isNowInForeground) return;
    // Android's own prompt also leaves the foreground, so asking on every return would repeat a declined prompt.
    if (permission === 'blocked' || isInSettingsRef.current) requestPermission();
    isInSettingsRef.current = false;
  });

  useEffect(requestPermission, [requestPermission]);
  useEffect(() => appState.subscribeToForeground((value) => handleForegroundChange(value)), [appState]);

  function openSettings(): void {
    isInSettingsRef.current = true;
    void appState.openSystemSettings();
  }

  return { permission, isInForeground, requestPermission, openSettings };
}

export function isCameraRefused({ permission }: CameraAccess): boolean {
  return permission === 'denied' || permission === 'blocked';
}
