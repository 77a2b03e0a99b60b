import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { PasswordScreen } from '@/components/auth/PasswordScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useCredentialErrors } from '@/hooks/auth/useCredentialErrors';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { createPublicClient } from '@/services/api/api-client';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <PasswordScreen title={t('password.forgotTitle')} subtitle={t('password.forgotSubtitle')}>
      {(serverUrl) => <ForgotPasswordForm serverUrl={serverUrl} />}
    </PasswordScreen>
  );
}

function ForgotPasswordForm({ serverUrl }: { readonly serverUrl: string }): ReactElement {
  const { t } = useTranslation('auth');
  const params = useLocalSearchParams<{ email?: string }>();
  const { network } = useServices();
  const { getEmailError } = useCredentialErrors();
  const failure = useFormFailure();

  const requestReset = useAction(async (email: string) => {
    failure.clear();
    await createPublicClient(network, serverUrl).POST('/auth/request-password-reset', { body: { email } });
    router.replace({ pathname: '/set-password', params: { email, isReset: '1' } });
  }, failure);

  const form = useDraftForm({
    createValues: () => ({ email: params.email ?? '' }),
    findErrors: ({ email }) => ({ email: getEmailError(email) }),
    onSubmit: ({ email }) => requestReset.run(email.trim()),
  });
  const failureMessage = failure.getMessage();

  return (
    <>
      <EmailField
        value={form.values.email}
        error={form.errors.email}
        returnKeyType="send"
        onChangeText={(email) => form.setValues({ email })}
        onSubmitEditing={() => form.submit()}
      />
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button label={t('password.sendCode')} isLoading={form.isSubmitting} onPress={() => form.submit()} />
    </>
  );
}
