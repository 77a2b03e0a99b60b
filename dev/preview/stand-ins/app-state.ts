import { appStateService } from '@/services/device/app-state-service';
import type { AppStateService } from '@/services/services';

import { subscribeToSetting } from '../settings-store';

export const appStateStandIn: AppStateService = {
  subscribeToForeground(listener) {
    // A user changes a permission in the system settings, and then returns to the app.
    function leaveAndReturn(): void {
      listener(false);
      listener(true);
    }
    const unsubscribers = [
      appStateService.subscribeToForeground(listener),
      subscribeToSetting('cameraPermission', leaveAndReturn),
      subscribeToSetting('locationPermission', leaveAndReturn),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
  async openSystemSettings() {
    window.preview.systemSettingsOpenCount += 1;
  },
};
