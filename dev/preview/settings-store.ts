import { create } from 'zustand';

import type { Unsubscribe } from '@/services/services';

import { DEFAULT_SETTINGS, type PreviewSettings, SETTINGS_STORAGE_KEY } from './preview-settings';

function loadSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}') };
}

export const useSettings = create<PreviewSettings>(loadSettings);

export const getSettings = useSettings.getState;

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify({ ...getSettings(), ...changes }));
  useSettings.setState(changes);
}

export function subscribeToSetting(name: keyof PreviewSettings, listener: () => void): Unsubscribe {
  return useSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener();
  });
}

// The frame and the app inside it are separate documents that share localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === SETTINGS_STORAGE_KEY) useSettings.setState(loadSettings());
});
