import type { LocationService, Position, Unsubscribe } from '@/services/services';

import { getSettings, subscribeToSetting } from '../settings-store';

const WATCH_INTERVAL_MS = 5_000;

function watchPositionSetting(listener: (position: Position) => void): Unsubscribe {
  if (getSettings().locationPermission !== 'granted') throw new Error('Location permission is not granted');

  function reportPosition(): void {
    const { position, clockOffsetMs } = getSettings();
    if (position) listener({ ...position, timestamp: Date.now() + clockOffsetMs });
  }
  const firstFixTimer = setTimeout(reportPosition);
  const repeatTimer = setInterval(reportPosition, WATCH_INTERVAL_MS);
  const unsubscribe = subscribeToSetting('position', reportPosition);
  return () => {
    clearTimeout(firstFixTimer);
    clearInterval(repeatTimer);
    unsubscribe();
  };
}

export const locationStandIn: LocationService = {
  requestPermission: async () => getSettings().locationPermission,
  getCurrentPosition: () =>
    new Promise((resolve) => {
      const stopWatching = watchPositionSetting((position) => {
        stopWatching();
        resolve(position);
      });
    }),
  watchPosition: async (listener) => watchPositionSetting(listener),
};
