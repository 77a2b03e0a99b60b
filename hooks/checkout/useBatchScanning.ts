import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { findAssetSummary, type AssetSummary } from '@/db/assets/asset-summaries';
import { lookUpCode } from '@/db/scan/look-up-code';
import { findItemProblem } from '@/domain/checkout/draft-entries';
import { addItem, createItem, hasAsset } from '@/domain/checkout/movement-draft';
import type { Location } from '@/domain/rows';
import { parseLocationLabel } from '@/domain/scan/match-code';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useProblemMessage } from '@/hooks/checkout/useProblemMessage';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import type { ScanFeedback } from '@/hooks/scan/useScanner';

export type BatchScanning = {
  /** The last code, when it matched no asset or several. */
  unresolvedCode: string | null;
  dismissCode(): void;
  addAsset(asset: AssetSummary): ScanFeedback;
  scanCode(code: string): Promise<ScanFeedback>;
};

/** Turns scans into items of the draft. A room's label sets the destination. */
export function useBatchScanning(editor: MovementEditor, fix: PositionFix): BatchScanning {
  const { t } = useTranslation(['checkout', 'scan']);
  const { database } = useAccount();
  const { createUuid } = useServices();
  const getProblemMessage = useProblemMessage();
  const [unresolvedCode, setUnresolvedCode] = useState<string | null>(null);

  function addAsset(asset: AssetSummary): ScanFeedback {
    const { code } = asset;
    setUnresolvedCode(null);
    if (hasAsset(editor.getDraft(), asset.id))
      return { outcome: 'repeated', message: t('batch.repeated', { code }) };
    const item = createItem(asset, createUuid(), fix.getStamp());
    editor.updateDraft((draft) => addItem(draft, item));
    const problem = findItemProblem(editor.draft.kind, item, asset);
    return problem === null
      ? { outcome: 'found', message: t('batch.added', { code }) }
      : { outcome: 'flagged', message: `${code} · ${getProblemMessage(problem, asset)}` };
  }

  function setDestination({ id, name, archived_at }: Location): ScanFeedback {
    if (archived_at !== null) return { outcome: 'unknown', message: t('batch.archivedLocation', { name }) };
    editor.setDetails({ recipient_type: 'location', to_location_id: id });
    return { outcome: 'found', message: t('batch.destination', { name }) };
  }

  async function scanCode(code: string): Promise<ScanFeedback> {
    const { matches } = await database.read((reader) => lookUpCode(reader, code, ['asset', 'location']));
    const match = matches.length === 1 ? matches[0] : undefined;
    if (match?.kind === 'location') return setDestination(match.row);
    if (parseLocationLabel(code) !== null)
      return { outcome: 'unknown', message: t('scan:result.unknownRoom') };
    const asset = match && (await database.read((reader) => findAssetSummary(reader, match.row.id)));
    if (asset) return addAsset(asset);

    setUnresolvedCode(code);
    return matches.length === 0
      ? { outcome: 'unknown', message: t('scan:result.unknownCode', { code }) }
      : { outcome: 'repeated', message: t('scan:result.matchCount', { count: matches.length }) };
  }

  return { unresolvedCode, dismissCode: () => setUnresolvedCode(null), addAsset, scanCode };
}
