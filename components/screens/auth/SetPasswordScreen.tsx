import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { PasswordScreen } from '@/components/auth/PasswordScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useSessionManager } from '@/context/SessionContext';
import { useCredentialErrors } from '@/hooks/auth/useCredentialErrors';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { signInWithCode, type CodeCredentials } from '@/services/account/sign-in-with-code';

export function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '', isReset } = useLocalSearchParams<{ email?: string; isReset?: string }>();
  return (
    <PasswordScreen
      title={t(isReset ? 'password.resetTitle' : 'password.setTitle')}
      subtitle={t(isReset ? 'password.resetSubtitle' : 'password.setSubtitle')}
    >
      {(serverUrl) => <SetPasswordForm serverUrl={serverUrl} initialEmail={email} />}
    </PasswordScreen>
  );
}

type SetPasswordFormProps = { readonly serverUrl: string; readonly initialEmail: string };

function SetPasswordForm({ serverUrl, initialEmail }: SetPasswordFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { network } = useServices();
  const sessionManager = useSessionManager();
  const { getEmailError, getPasswordError } = useCredentialErrors();
  const failure = useFormFailure({ invalid_one_time_code: 'code' });
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  const signIn = useAction((credentials: CodeCredentials) => {
    failure.clear();
    return signInWithCode(network, sessionManager, credentials);
  }, failure);

  const form = useDraftForm({
    createValues: () => ({ email: initialEmail, code: '', password: '' }),
    findErrors: ({ email, code, password }) => ({
      email: getEmailError(email),
      code: code.trim() === '' ? t('password.codeRequired') : undefined,
      password: getPasswordError(password),
    }),
    onSubmit: (values) => signIn.run({ ...values, serverUrl, email: values.email.trim() }),
  });
  const failureMessage = failure.getMessage();

  return (
    <>
      <EmailField
        value={form.values.email}
        error={form.errors.email}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(email) => form.setValues({ email })}
        onSubmitEditing={() => codeRef.current?.focus()}
      />
      <TextField
        ref={codeRef}
        label={t('password.code')}
        isMono
        autoCapitalize="characters"
        autoComplete="one-time-code"
        value={form.values.code}
        error={form.errors.code ?? failure.getMessage('code')}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(code) => {
          failure.clear();
          form.setValues({ code });
        }}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordField
        ref={passwordRef}
        value={form.values.password}
        error={form.errors.password}
        onChangeText={(password) => form.setValues({ password })}
        onSubmitEditing={() => form.submit()}
      />
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button label={t('password.setSubmit')} isLoading={form.isSubmitting} onPress={() => form.submit()} />
    </>
  );
}
