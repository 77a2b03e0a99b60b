import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import { isEligible, listDraftEntries, type DraftEntry } from '@/domain/checkout/draft-entries';
import { updateDetails, type DraftDetails, type MovementDraft } from '@/domain/checkout/movement-draft';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';

export type AssetEntry = DraftEntry<AssetSummary>;

export type MovementEditor = {
  draft: MovementDraft;
  /** They follow the database, so a colleague's change shows as soon as it is pulled. */
  entries: AssetEntry[];
  eligibleEntries: AssetEntry[];
  /** True until the asset of the latest item has been read. */
  isLoading: boolean;
  /** The draft after every update so far. Scans can arrive faster than renders. */
  getDraft(): MovementDraft;
  /** Warns when the update voids the signature. */
  updateDraft(update: (draft: MovementDraft) => MovementDraft): void;
  setDetails(details: Partial<Omit<DraftDetails, 'signature'>>): void;
  setSignature(signature: DraftDetails['signature']): void;
};

/** The state of a check-out, check-in or move. `onChange` receives each new draft, to store it. */
export function useMovementEditor(
  createInitialDraft: () => MovementDraft,
  onChange: (draft: MovementDraft) => void,
): MovementEditor {
  const { t } = useTranslation('checkout');
  const toast = useToast();
  const [draft, setDraft] = useState(createInitialDraft);
  const draftRef = useRef(draft);
  const assetIds = draft.items.map(({ asset_id }) => asset_id);
  const assets = useDatabaseQuery(
    ['draftAssets', assetIds],
    (reader) => listAssetSummaries(reader, assetIds),
    {
      keepsPreviousData: true,
    },
  );
  const entries = listDraftEntries(draft, assets.data ?? []);

  function replaceDraft(nextDraft: MovementDraft): void {
    draftRef.current = nextDraft;
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  function updateDraft(update: (current: MovementDraft) => MovementDraft): void {
    const nextDraft = update(draftRef.current);
    if (draftRef.current.signature !== null && nextDraft.signature === null)
      toast.showWarning(t('signature.voided'));
    replaceDraft(nextDraft);
  }

  return {
    draft,
    entries,
    eligibleEntries: entries.filter(isEligible),
    isLoading: assets.isPending || assets.isPlaceholderData,
    getDraft: () => draftRef.current,
    updateDraft,
    setDetails: (details) => updateDraft((current) => updateDetails(current, details)),
    setSignature: (signature) => replaceDraft({ ...draftRef.current, signature }),
  };
}
