import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useSessionManager } from '@/context/SessionContext';
import { useServerUrl } from '@/hooks/auth/useServerUrl';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { describeFailure, hasStatus } from '@/services/api/errors';

type SignInFormProps = { readonly onServerRequired: () => void };

export function SignInForm({ onServerRequired }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const getFailureMessage = useFailureMessage();
  const sessionManager = useSessionManager();
  const serverUrl = useServerUrl();
  const passwordRef = useRef<TextInput>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const form = useDraftForm({
    createValues: () => ({ email: '', password: '' }),
    findErrors: ({ email, password }) => ({
      email: email.trim() === '' ? t('signIn.emailRequired') : undefined,
      password: password === '' ? t('signIn.passwordRequired') : undefined,
    }),
    async onSubmit({ email, password }) {
      if (serverUrl === null) return onServerRequired();
      setFailure(null);
      try {
        await sessionManager.signIn({ serverUrl, email: email.trim(), password });
      } catch (error) {
        setFailure({ error });
      }
    },
  });

  function getErrorMessage(error: unknown): string {
    return hasStatus(error, 404) ? t('signIn.notTagstead') : getFailureMessage(describeFailure(error));
  }

  function openWithEmail(pathname: '/forgot-password' | '/set-password'): void {
    if (serverUrl === null) onServerRequired();
    else router.push({ pathname, params: { email: form.values.email.trim() } });
  }

  return (
    <>
      <EmailField
        value={form.values.email}
        error={form.errors.email}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(email) => form.setValues({ email })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('signIn.password')}
        isPassword
        autoComplete="current-password"
        value={form.values.password}
        error={form.errors.password}
        returnKeyType="go"
        onChangeText={(password) => form.setValues({ password })}
        onSubmitEditing={() => form.submit()}
      />
      {failure && <Banner tone="danger" message={getErrorMessage(failure.error)} />}
      <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={() => form.submit()} />
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={t('signIn.forgotPassword')}
          onPress={() => openWithEmail('/forgot-password')}
        />
        <Button
          variant="text"
          size="small"
          label={t('signIn.haveCode')}
          onPress={() => openWithEmail('/set-password')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACING.sm },
});
