import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { v4 as createUuidV4 } from 'uuid';

import type { Services } from '@/services/services';

import { appStateService } from './app-state-service';
import { createFileStore } from './create-file-store';
import { createNetworkService } from './create-network-service';
import { datePickerService } from './date-picker-service';
import { documentService } from './document-service';
import { locationService } from './location-service';
import { photoPickerService } from './photo-picker-service';
import { playHaptic } from './play-haptic';
import { scannerService } from './scanner-service';
import { secureStorage } from './secure-storage';
import { shareText } from './share-text';
import { sqliteService } from './sqlite-service';

const UUID_BYTE_COUNT = 16;

export function createDeviceServices(defaultServerUrl: string | null): Services {
  return {
    defaultServerUrl,
    sqlite: sqliteService,
    secureStorage,
    settingsStorage: AsyncStorage,
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    network: createNetworkService(),
    appState: appStateService,
    location: locationService,
    scanner: scannerService,
    photoPicker: photoPickerService,
    datePicker: datePickerService,
    documents: documentService,
    shareText,
    playHaptic,
    getCurrentTime: Date.now,
    getDeviceLocales: () => getLocales().map((locale) => locale.languageTag),
    // Hermes has no global `crypto`, which uuid reads by default.
    createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  };
}
