import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { API_PORT } from '../dev-ports';
import { getSettings } from './settings-store';
import { appStateStandIn } from './stand-ins/app-state';
import { datePickerStandIn } from './stand-ins/date-picker';
import { documentsStandIn } from './stand-ins/documents';
import { createFileStoreStandIn } from './stand-ins/file-store';
import { locationStandIn } from './stand-ins/location';
import { networkStandIn } from './stand-ins/network';
import { photoPickerStandIn } from './stand-ins/photo-picker';
import { scannerStandIn } from './stand-ins/scanner';
import { secureStorageStandIn } from './stand-ins/secure-storage';
import { createSqliteStandIn } from './stand-ins/sqlite';

export function createPreviewServices(): Services {
  const { serverUrl, locale } = getSettings();
  return {
    defaultServerUrl: serverUrl ?? `http://${window.location.hostname}:${API_PORT}`,
    sqlite: createSqliteStandIn(),
    secureStorage: secureStorageStandIn,
    settingsStorage: AsyncStorage,
    documentFiles: createFileStoreStandIn('documents'),
    cacheFiles: createFileStoreStandIn('cache'),
    network: networkStandIn,
    appState: appStateStandIn,
    location: locationStandIn,
    scanner: scannerStandIn,
    photoPicker: photoPickerStandIn,
    datePicker: datePickerStandIn,
    documents: documentsStandIn,
    shareText: (message) => navigator.clipboard.writeText(message),
    playHaptic: (pattern) => window.preview.playedHaptics.push(pattern),
    getCurrentTime: () => Date.now() + getSettings().clockOffsetMs,
    getDeviceLocales: () => (locale ? [locale] : [...navigator.languages]),
    createUuid: () => crypto.randomUUID(),
  };
}
