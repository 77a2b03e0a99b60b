import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootStack } from '@/components/navigation/RootStack';
import { SessionProvider } from '@/context/SessionContext';

export default function RootLayout(): ReactElement {
  return (
    <SessionProvider>
      <AppProviders>
        <RootStack />
      </AppProviders>
    </SessionProvider>
  );
}
