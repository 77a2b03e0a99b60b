import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootStack } from '@/components/navigation/RootStack';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
