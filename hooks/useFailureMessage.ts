import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/services/api/errors';

/** Returns a function that puts a failure in the user's words. `describeFailure` makes one of a thrown error. */
export function useFailureMessage(): (failure: Failure) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    ({ error_code, existing_asset, limit }) => {
      if (existing_asset) return t('duplicate_asset_code', { description: existing_asset.description });
      if (error_code === 'limit_exceeded' && limit !== undefined) return t('limit_exceeded_named', { limit });
      return t(error_code);
    },
    [t],
  );
}
