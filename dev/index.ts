import { Platform } from 'react-native';

// Each branch is required lazily, because its modules fail to load on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  (require('./preview/start-preview') as typeof import('./preview/start-preview')).startPreview();
} else {
  (require('./start-on-device') as typeof import('./start-on-device')).startOnDevice();
}
