import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/sync/AccountSettings';
import { RefusedChangeList } from '@/components/sync/RefusedChangeList';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { WaitingList } from '@/components/sync/WaitingList';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount } from '@/context/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useToast } from '@/hooks/useToast';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const getFailureMessage = useFailureMessage();
  const { showSuccess, showError } = useToast();

  const syncNow = useAction(async () => {
    await account.retryPhotos();
    await account.sync.syncNow();
    const { failureCode } = account.sync.activity.getState();
    if (failureCode === null) showSuccess(t('syncFinished'));
    else showError(getFailureMessage({ error_code: failureCode }));
  });

  return (
    <StackScreen
      title={t('title')}
      footer={<Button icon="sync" label={t('syncNow')} isLoading={syncNow.isPending} onPress={syncNow.run} />}
    >
      <ScreenScrollView>
        <SyncStatusCard />
        <RefusedChangeList />
        <WaitingList />
        <AccountSettings />
      </ScreenScrollView>
    </StackScreen>
  );
}
