import type { ReactElement } from 'react';

import { AppStack } from '@/components/navigation/AppStack';
import { FirstDownloadScreen } from '@/components/screens/auth/FirstDownloadScreen';
import { QueryState } from '@/components/ui/QueryState';
import { AccountProvider } from '@/context/AccountContext';
import { useSessionState } from '@/context/SessionContext';
import { getSyncState } from '@/db/sync/sync-state';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLanguageReport } from '@/hooks/useLanguageReport';

export function SignedInLayout(): ReactElement | null {
  const session = useSessionState();
  // After sign-out this layout stays mounted until the stack has removed it.
  if (session.status !== 'signed_in') return null;
  return (
    <AccountProvider account={session.account}>
      <DownloadGuard />
    </AccountProvider>
  );
}

function DownloadGuard(): ReactElement {
  const query = useDatabaseQuery(['syncState'], getSyncState);
  return (
    <QueryState query={query} skeleton={false}>
      {({ is_state_complete }) => (is_state_complete ? <DownloadedApp /> : <FirstDownloadScreen />)}
    </QueryState>
  );
}

function DownloadedApp(): ReactElement {
  useLanguageReport();
  return <AppStack />;
}
