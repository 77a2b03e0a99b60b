/// <reference types="expo/types/metro-require" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { DeviceColorSchemeProvider } from '@/context/ColorSchemeContext';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/services';

/** Registers the root component. Each entry point calls it once with its own `services`. */
export function registerApp(services: Services): void {
  const routes = require.context('../../app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <DeviceColorSchemeProvider>
          <ExpoRoot context={routes} />
        </DeviceColorSchemeProvider>
      </ServicesContext>
    );
  }

  // RootStack hides the splash screen when the first screen is ready.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
