import { useRef, useState } from 'react';

import { listAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import { isEligible, listDraftEntries, type DraftEntry } from '@/domain/checkout/draft-entries';
import { updateDetails, type DraftDetails, type MovementDraft } from '@/domain/checkout/movement-draft';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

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
  updateDraft(update: (draft: MovementDraft) => MovementDraft): void;
  setDetails(details: Partial<DraftDetails>): void;
};

/** The state of a check-out, check-in or move. `onChange` receives each new draft, to store it. */
export function useMovementEditor(
  createInitialDraft: () => MovementDraft,
  onChange: (draft: MovementDraft) => void,
): MovementEditor {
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

  function updateDraft(update: (current: MovementDraft) => MovementDraft): void {
    draftRef.current = update(draftRef.current);
    setDraft(draftRef.current);
    onChange(draftRef.current);
  }

  return {
    draft,
    entries,
    eligibleEntries: entries.filter(isEligible),
    isLoading: assets.isPending || assets.isPlaceholderData,
    getDraft: () => draftRef.current,
    updateDraft,
    setDetails: (details) => updateDraft((current) => updateDetails(current, details)),
  };
}
