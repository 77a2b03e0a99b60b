import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/services';

/** Registers the root component. Each entry point calls it once with its own `services`. */
export function registerApp(services: Services): void {
  const routes = require.context('../../app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
