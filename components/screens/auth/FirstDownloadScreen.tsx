import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsOnline, useSyncActivity } from '@/hooks/sync/useSyncStatus';
import { useFormat } from '@/hooks/useFormat';

export function FirstDownloadScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const { sync } = useAccount();
  const { formatPercent } = useFormat();
  const { downloadRatio, failureCode, isSyncing } = useSyncActivity((activity) => activity);
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const isStopped = !isOnline || failureCode !== null;

  return (
    <AuthScreen
      title={t('download.title')}
      subtitle={t('download.subtitle')}
      footer={<Button variant="text" size="medium" label={t('signOut.action')} onPress={signOut} />}
    >
      <View style={styles.statusRow}>
        <Text variant="headline" style={styles.status}>
          {t(isStopped ? 'download.paused' : 'download.running')}
        </Text>
        <Text variant="headline" tone="brand">
          {formatPercent(downloadRatio)}
        </Text>
      </View>
      <ProgressBar ratio={downloadRatio} label={t('download.running')} />
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('download.offline')} />}
      {isOnline && failureCode !== null && (
        <>
          <Banner tone="danger" message={t(`errors:${failureCode}`)} />
          <Button label={t('common:actions.tryAgain')} isLoading={isSyncing} onPress={sync.syncNow} />
        </>
      )}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', gap: SPACING.md },
  status: { flex: 1 },
});
