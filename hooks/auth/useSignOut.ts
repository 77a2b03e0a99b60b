import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { useSessionManager } from '@/context/SessionContext';
import { countUnsynced } from '@/db/sync/pending-changes';
import { useAction } from '@/hooks/useAction';
import { hasUnsyncedWork } from '@/services/account/session-manager';
import { requestConfirmation } from '@/store/feedback-store';

/** Returns a function that explains what happens to the data on the device, and signs out if the user confirms. */
export function useSignOut(): () => Promise<unknown> {
  const { t } = useTranslation('auth');
  const { database } = useAccount();
  const sessionManager = useSessionManager();

  async function getMessage(): Promise<string> {
    const { unsynced_count } = await database.read(countUnsynced);
    if (unsynced_count > 0) return t('signOut.keepsChanges', { count: unsynced_count });
    return t((await database.read(hasUnsyncedWork)) ? 'signOut.keepsDrafts' : 'signOut.removesData');
  }

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: await getMessage(),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  return useAction(confirmAndSignOut).run;
}
