import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { DraftFormScreen } from '@/components/admin/DraftFormScreen';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/context/AccountContext';
import type { Schemas } from '@/domain/rows';
import { useCredentialErrors } from '@/hooks/auth/useCredentialErrors';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useToast } from '@/hooks/useToast';
import { getData } from '@/services/api/api-client';
import { navigateBack } from '@/utils/navigate-back';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { api } = useAccount();
  const toast = useToast();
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

  return (
    <DraftFormScreen
      title={t('password.change')}
      form={form}
      failureMessage={failure.getMessage()}
      submitLabel={t('password.change')}
      needsConnection
    >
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
    </DraftFormScreen>
  );
}
