import { AppState, Linking } from 'react-native';

import type { AppStateService } from '@/services/services';

export const appStateService: AppStateService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` while a permission prompt or the app switcher covers the app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
