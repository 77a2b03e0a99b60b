import { useTranslation } from 'react-i18next';

import type { InputError } from '@/domain/assets/custom-inputs';

export function useInputErrorMessage(): (error: InputError | undefined) => string | undefined {
  const { t } = useTranslation();
  return (error) => {
    if (error?.kind === 'tooLong') return t('form.tooLong', { limit: error.limit });
    return error && t(`form.${error.kind}`);
  };
}
