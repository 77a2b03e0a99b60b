import { useAccount } from '@/context/AccountContext';
import { useAction, type ActionOptions } from '@/hooks/useAction';
import type { UserAction } from '@/services/account/open-account';

export type ChangeQueue = {
  /** Resolves to whether the action was saved on the device. */
  queueChanges(action: UserAction): Promise<boolean>;
  isSaving: boolean;
};

export function useQueueChanges({ onFailure, allowsOverlap }: ActionOptions = {}): ChangeQueue {
  const { run, isPending } = useAction(useAccount().queueChanges, {
    allowsOverlap,
    // A form fixes its record id when it opens, so a duplicate record is a second tap after the first one saved.
    onFailure: (failure) => failure.error_code === 'duplicate_record' || (onFailure?.(failure) ?? false),
  });
  return { queueChanges: run, isSaving: isPending };
}
