import { registerRootComponent } from 'expo';

import { registerApp } from '@/components/app/register-app';
import { i18n } from '@/locales/i18n';
import { createSessionManager } from '@/services/account/session-manager';
import type { Services } from '@/services/services';

import { createPreviewServices } from './create-preview-services';
import { PreviewFrame } from './frame/PreviewFrame';
import { imitateDisplay } from './imitate-display';
import { getSettings, updateSettings } from './settings-store';
import { isCameraRunning, scanCode } from './stand-ins/scanner';

const MIN_FRAME_WINDOW_WIDTH = 900;

/** Stores a session for the pending login, which the app then restores as it would any other. */
async function signInPendingLogin(services: Services): Promise<void> {
  const { pendingLogin } = getSettings();
  if (!pendingLogin) return;
  updateSettings({ pendingLogin: null });
  const sessionManager = createSessionManager(services, () => undefined);
  await sessionManager.signIn({ serverUrl: String(services.defaultServerUrl), ...pendingLogin });
  const sessionState = sessionManager.state.getState();
  if (sessionState.status === 'signed_in') await sessionState.account.close();
}

async function startApp(): Promise<void> {
  const services = createPreviewServices();
  window.preview = {
    services,
    updateSettings,
    setLanguage: async (language) => void (await i18n.changeLanguage(language)),
    isCameraRunning,
    scanCode,
    clearCacheDirectory: () => services.cacheFiles.deletePath(''),
    playedHaptics: [],
    systemSettingsOpenCount: 0,
  };
  imitateDisplay();
  await signInPendingLogin(services).catch(console.error);
  registerApp(services);
}

/** Shows the frame on a wide window, and the app itself on a narrow one or inside the frame. */
export function startPreview(): void {
  const frameParameter = new URLSearchParams(window.location.search).get('frame');
  if (frameParameter) updateSettings({ isFrameEnabled: frameParameter !== 'off' });

  const { isFrameEnabled, displayName } = getSettings();
  if (isFrameEnabled && window.top === window && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    updateSettings({ displayName: displayName ?? 'phone' });
    registerRootComponent(PreviewFrame);
  } else {
    void startApp();
  }
}
