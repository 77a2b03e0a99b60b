import { useTranslation } from 'react-i18next';

import { findPasswordError, isEmailAddress, MIN_PASSWORD_LENGTH } from '@/domain/admin/credential-rules';

export type CredentialErrors = Record<
  'getEmailError' | 'getPasswordError',
  (text: string) => string | undefined
>;

/** Each function returns what is wrong with its input, in the user's words. */
export function useCredentialErrors(): CredentialErrors {
  const { t } = useTranslation('auth');
  return {
    getEmailError: (email) => (isEmailAddress(email) ? undefined : t('password.invalidEmail')),
    getPasswordError(password) {
      const error = findPasswordError(password);
      return error && t(`password.${error}`, { limit: MIN_PASSWORD_LENGTH });
    },
  };
}
