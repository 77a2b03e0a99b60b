import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticPattern } from '@/services/services';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(pattern: HapticPattern): void {
  // Haptics only accompany visible feedback, so a device without a vibrator is not an error.
  PLAYERS[pattern]().catch(() => undefined);
}
