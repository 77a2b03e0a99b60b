import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/admin/credential-rules';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('password.new')}
      hint={t('password.newHint', { limit: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
