import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/context/AccountContext';
import type { Schemas } from '@/domain/rows';
import { useCredentialErrors } from '@/hooks/auth/useCredentialErrors';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useToast } from '@/hooks/useToast';
import { getData } from '@/services/api/api-client';
import { navigateBack } from '@/utils/navigate-back';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { api } = useAccount();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { getPasswordError } = useCredentialErrors();
  const failure = useFormFailure({ invalid_value: 'current_password' });
  const newPasswordRef = useRef<TextInput>(null);

  const changePassword = useAction(async (body: Schemas['ChangePasswordRequest']) => {
    failure.clear();
    await api.replaceSession(await getData(api.POST('/auth/change-password', { body })));
    toast.showSuccess(t('password.changed'));
    navigateBack();
  }, failure);

  const form = useDraftForm({
    createValues: () => ({ current_password: '', new_password: '' }),
    findErrors: ({ current_password, new_password }) => ({
      current_password: current_password === '' ? t('common:form.required') : undefined,
      new_password: getPasswordError(new_password),
    }),
    onSubmit: changePassword.run,
  });
  const failureMessage = failure.getMessage();
  const footer = (
    <Button
      label={t(isOnline ? 'password.change' : 'common:states.needsConnection')}
      isDisabled={!isOnline}
      isLoading={form.isSubmitting}
      onPress={() => form.submit()}
    />
  );

  return (
    <FormScreen
      title={t('password.change')}
      submitCount={form.submitCount}
      footer={footer}
      onBack={form.close}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <TextField
        label={t('password.current')}
        isPassword
        autoComplete="current-password"
        value={form.values.current_password}
        error={
          form.errors.current_password ??
          (failure.getMessage('current_password') && t('password.currentIncorrect'))
        }
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(current_password) => {
          failure.clear();
          form.setValues({ current_password });
        }}
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <NewPasswordField
        ref={newPasswordRef}
        value={form.values.new_password}
        error={form.errors.new_password}
        onChangeText={(new_password) => form.setValues({ new_password })}
        onSubmitEditing={() => form.submit()}
      />
      <Banner tone="neutral" message={t('password.changeHint')} />
    </FormScreen>
  );
}
