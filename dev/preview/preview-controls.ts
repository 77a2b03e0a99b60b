import type { HapticPattern, Services } from '@/services/services';

import type { PreviewSettings } from './preview-settings';

/** What the frame and the browser tests can do to the imitated device. */
export type PreviewControls = {
  /** The stand-ins that the app runs on. */
  services: Services;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Switches the running app's language without storing the choice. */
  setLanguage(language: string): Promise<void>;
  isCameraRunning(): boolean;
  /** Holds a label in front of the camera for a few frames. */
  scanCode(code: string): Promise<void>;
  /** Evicts the cache directory, as the system does when storage runs low. */
  clearCacheDirectory(): Promise<void>;
  /** Since the last reload, oldest first. */
  playedHaptics: HapticPattern[];
  systemSettingsOpenCount: number;
};

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
