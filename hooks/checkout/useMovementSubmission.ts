import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDraftAction } from '@/domain/checkout/build-draft-action';
import { listTargetLocationIds } from '@/domain/checkout/draft-entries';
import { getDestination, isDestinationMissing, type DraftKind } from '@/domain/checkout/movement-draft';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useDistanceConfirmation } from '@/hooks/position/useDistanceConfirmation';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useAction } from '@/hooks/useAction';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';

export type MovementSubmission = {
  fix: PositionFix;
  action: DraftKind | 'transfer';
  /** Says what `submit` will do, such as "Check out to Priya Nair". */
  label: string;
  destinationName: string | null;
  submitCount: number;
  isDisabled: boolean;
  isSaving: boolean;
  /** Null until the movements are saved. */
  savedEntries: readonly AssetEntry[] | null;
  submit(): void;
};

/** Saves the eligible entries in one transaction, which also deletes the draft at `draftKey`. */
export function useMovementSubmission(
  { draft, eligibleEntries, isLoading }: MovementEditor,
  fix: PositionFix,
  draftKey: string,
): MovementSubmission {
  const { t } = useTranslation('checkout');
  const toast = useToast();
  const confirmDistance = useDistanceConfirmation();
  const { queueChanges } = useQueueChanges();
  const [submitCount, setSubmitCount] = useState(0);
  const [savedEntries, setSavedEntries] = useState<readonly AssetEntry[] | null>(null);
  const { to_user_id, to_location_id } = getDestination(draft);
  const person = useRow('user_profiles', to_user_id).data;
  const location = useRow('locations', to_location_id).data;
  const name = person?.display_name ?? location?.name ?? null;
  const count = eligibleEntries.length;
  // The messages name a single asset by its code.
  const code = eligibleEntries[0]?.asset.code;
  const isTransfer = count > 0 && eligibleEntries.every(({ item }) => item.is_transfer);
  const action = isTransfer ? 'transfer' : draft.kind;

  const { run, isPending } = useAction(async () => {
    setSubmitCount(submitCount + 1);
    if (isDestinationMissing(draft)) return;
    const stamp = fix.getStamp();
    if (!(await confirmDistance(listTargetLocationIds(draft, eligibleEntries), stamp))) return;
    if (!(await queueChanges({ ...buildDraftAction(draft, eligibleEntries, stamp), draftKey }))) return;
    toast.showSuccess(t(`saved.${action}`, { count, code, name }));
    setSavedEntries(eligibleEntries);
  });

  function getLabel(): string {
    if (action === 'check_in')
      return count > 0 ? t('confirm.check_in', { count, code }) : t('titles.check_in');
    return name === null ? t(`titles.${action}`) : t(`confirm.${action}`, { name });
  }

  return {
    fix,
    action,
    label: getLabel(),
    destinationName: name,
    submitCount,
    isDisabled: count === 0 || isLoading,
    isSaving: isPending,
    savedEntries,
    submit: () => void run(),
  };
}
