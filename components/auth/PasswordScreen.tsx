import { Redirect, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { useServerUrl } from '@/hooks/auth/useServerUrl';

type PasswordScreenProps = {
  readonly title: string;
  readonly subtitle: string;
  readonly children: (serverUrl: string) => ReactNode;
};

/** The frame of the signed-out password forms. Without a server, as after a deep link, it opens Sign-in. */
export function PasswordScreen({ title, subtitle, children }: PasswordScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const serverUrl = useServerUrl();
  if (serverUrl === null) return <Redirect href="/sign-in" />;

  const backButton = (
    <Button
      variant="text"
      size="small"
      icon="chevron-back"
      label={t('password.back')}
      onPress={() => router.dismissTo('/sign-in')}
    />
  );
  return (
    <AuthScreen title={title} subtitle={subtitle} footer={backButton}>
      {children(serverUrl)}
    </AuthScreen>
  );
}
