import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFailureMessage } from '@/hooks/useFailureMessage';
import type { Failure, FailureCode } from '@/services/api/errors';

export type FormFailure = {
  /** For `useAction` and `useQueueChanges`. */
  onFailure(failure: Failure): boolean;
  clear(): void;
  /** The message to show beside `field`. Without `field`, the one that belongs to no field. */
  getMessage(field?: string): string | undefined;
};

/** Keeps the refusal of a form's submission. `fieldsByCode` says which refusals belong beside which field. */
export function useFormFailure(fieldsByCode: Partial<Record<FailureCode, string>> = {}): FormFailure {
  const getFailureMessage = useFailureMessage();
  const [failure, setFailure] = useState<Failure | null>(null);
  return {
    onFailure(nextFailure) {
      setFailure(nextFailure);
      AccessibilityInfo.announceForAccessibility(getFailureMessage(nextFailure));
      return true;
    },
    clear: () => setFailure(null),
    getMessage: (field) =>
      failure !== null && fieldsByCode[failure.error_code] === field ? getFailureMessage(failure) : undefined,
  };
}
