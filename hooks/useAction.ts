import { useRef, useState } from 'react';

import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useToast } from '@/hooks/useToast';
import { describeFailure, type Failure } from '@/services/api/errors';

export type ActionOptions = {
  /** Returns true when the screen shows the failure itself, such as beside a field. Otherwise a toast does. */
  onFailure?(failure: Failure): boolean;
  /** For a choice, where a second call is a new decision and not a double tap. */
  allowsOverlap?: boolean;
};

export type Action<Arguments extends unknown[]> = {
  /** Resolves to whether the action succeeded, and never rejects. By default it ignores a call during another. */
  run(...values: Arguments): Promise<boolean>;
  isPending: boolean;
};

/** Wraps what a button does, so that a double tap runs it once and a failure is always shown. */
export function useAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
  { onFailure, allowsOverlap = false }: ActionOptions = {},
): Action<Arguments> {
  const toast = useToast();
  const getFailureMessage = useFailureMessage();
  const [isPending, setIsPending] = useState(false);
  // State is read a render late, which a fast second tap can beat.
  const isRunningRef = useRef(false);

  async function run(...values: Arguments): Promise<boolean> {
    if (isRunningRef.current && !allowsOverlap) return false;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...values);
      return true;
    } catch (error) {
      const failure = describeFailure(error);
      if (!onFailure?.(failure)) toast.showError(getFailureMessage(failure));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
