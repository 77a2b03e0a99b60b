import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import type { Failure } from '@/services/api/errors';

export type TransferAction<Arguments extends unknown[]> = Action<Arguments> & {
  /** Why the last run failed, until the next one starts. */
  errorMessage: string | null;
  clearError(): void;
};

/** `useAction` for a transfer, whose failure stays on the screen because the user may have looked away. */
export function useTransferAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
): TransferAction<Arguments> {
  const { t } = useTranslation(['transfer', 'errors']);
  const getFailureMessage = useFailureMessage();
  const [failure, setFailure] = useState<Failure | null>(null);
  const clearError = (): void => setFailure(null);

  const { run, isPending } = useAction(
    (...values: Arguments) => {
      clearError();
      return action(...values);
    },
    {
      onFailure(newFailure) {
        setFailure(newFailure);
        return true;
      },
    },
  );

  function describeFailure({ error_code, row }: Failure): string | undefined {
    if (error_code === 'not_implemented') return t('needsFullServer');
    if (error_code === 'unclosed_quote') return t('import.unclosedQuote', { row });
    return undefined;
  }

  const errorMessage = failure && (describeFailure(failure) ?? getFailureMessage(failure));
  return { run, isPending, errorMessage, clearError };
}
