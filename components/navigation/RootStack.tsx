import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { useSessionManager, useSessionState } from '@/context/SessionContext';

export function RootStack(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { restoreSession } = useSessionManager();
  const { status } = useSessionState();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'failed') return <ErrorState message={t('restoreFailed')} onRetry={restoreSession} />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signed_in'}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_out'}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        <Stack.Screen name="forgot-password" />
        <Stack.Screen name="set-password" />
      </Stack.Protected>
    </Stack>
  );
}
