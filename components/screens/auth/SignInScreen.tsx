import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { ServerAddressSheet } from '@/components/auth/ServerAddressSheet';
import { SignInForm } from '@/components/auth/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/layout';
import { useSessionState } from '@/context/SessionContext';
import { useServerUrl } from '@/hooks/auth/useServerUrl';
import { formatServerUrl } from '@/utils/parse-server-url';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSessionState();
  const serverUrl = useServerUrl();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const serverName = serverUrl === null ? t('server.none') : formatServerUrl(serverUrl);

  const serverButton = (
    <Touchable
      aria-label={t('server.change', { serverName })}
      onPress={() => setIsServerSheetOpen(true)}
      style={styles.serverButton}
    >
      <Icon name="globe-outline" size={14} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.serverName}>
        {`${serverName} · `}
        <Text variant="label" tone="brand">
          {t('common:actions.change')}
        </Text>
      </Text>
    </Touchable>
  );

  return (
    <AuthScreen title="Tagstead" subtitle={t('signIn.tagline')} footer={serverButton}>
      {session.status === 'signed_out' && session.wasSessionRejected && (
        <Banner tone="warning" message={t('signIn.sessionEnded')} />
      )}
      <SignInForm onServerRequired={() => setIsServerSheetOpen(true)} />
      <ServerAddressSheet isOpen={isServerSheetOpen} onClose={() => setIsServerSheetOpen(false)} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  serverButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
  serverName: { flexShrink: 1 },
});
