import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type TextInput } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { RADII, SPACING } from '@/constants/layout';
import { useSessionManager } from '@/context/SessionContext';
import { useServerUrl } from '@/hooks/auth/useServerUrl';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { describeFailure, hasStatus } from '@/services/api/errors';

type SignInFormProps = { readonly onServerRequired: () => void };

export function SignInForm({ onServerRequired }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const getFailureMessage = useFailureMessage();
  const sessionManager = useSessionManager();
  const serverUrl = useServerUrl();
  const passwordRef = useRef<TextInput>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const form = useForm({
    defaultValues: { email: '', password: '' },
    async onSubmit({ value: { email, password } }) {
      if (serverUrl === null) return onServerRequired();
      setFailureMessage(null);
      try {
        await sessionManager.signIn({ serverUrl, email: email.trim(), password });
      } catch (error) {
        const message = hasStatus(error, 404)
          ? t('signIn.notTagstead')
          : getFailureMessage(describeFailure(error));
        setFailureMessage(message);
        AccessibilityInfo.announceForAccessibility(message);
      }
    },
  });

  function openWithEmail(pathname: '/forgot-password' | '/set-password'): void {
    if (serverUrl === null) onServerRequired();
    else router.push({ pathname, params: { email: form.getFieldValue('email').trim() } });
  }

  return (
    <Card style={styles.card}>
      <form.Field
        name="email"
        validators={{ onSubmit: ({ value }) => (value.trim() ? undefined : t('signIn.emailRequired')) }}
      >
        {(field) => (
          <EmailField
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => passwordRef.current?.focus()}
            returnKeyType="next"
            submitBehavior="submit"
          />
        )}
      </form.Field>
      <form.Field
        name="password"
        validators={{ onSubmit: ({ value }) => (value ? undefined : t('signIn.passwordRequired')) }}
      >
        {(field) => (
          <TextField
            ref={passwordRef}
            label={t('signIn.password')}
            isPassword
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
            autoComplete="current-password"
            returnKeyType="go"
          />
        )}
      </form.Field>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(isSubmitting) => (
          <Button
            label={t('signIn.submit')}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit()}
          />
        )}
      </form.Subscribe>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.page, borderRadius: RADII.sheet },
  links: { marginVertical: -SPACING.sm },
});
