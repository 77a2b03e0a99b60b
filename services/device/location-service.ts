import * as Location from 'expo-location';

import type { LocationService, Position } from '@/services/services';

import { resolvePermission } from './resolve-permission';

// Without `mayShowUserSettingsDialog: false`, Android asks to change its location settings on every form.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

// A user who scans a shelf stands still, and still needs recent fixes.
const WATCH_OPTIONS = { ...FIX_OPTIONS, distanceInterval: 0, timeInterval: 5_000 };

function convertToPosition({ coords, timestamp }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy, timestamp };
}

export const locationService: LocationService = {
  requestPermission: () =>
    resolvePermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  getCurrentPosition: async () => convertToPosition(await Location.getCurrentPositionAsync(FIX_OPTIONS)),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(convertToPosition(location)),
    );
    return () => subscription.remove();
  },
};
