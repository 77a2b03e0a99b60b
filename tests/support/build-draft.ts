import { randomUUID } from 'node:crypto';

import { buildDraftAction, type DraftAction } from '@/domain/checkout/build-draft-action';
import { listDraftEntries } from '@/domain/checkout/draft-entries';
import {
  addItem,
  createDraft,
  createItem,
  type DraftDetails,
  type DraftKind,
  type MovementDraft,
} from '@/domain/checkout/movement-draft';
import { NO_POSITION } from '@/domain/position/position-stamp';
import type { Asset } from '@/domain/rows';

/** The draft after scanning `assets` in order and then entering `details`. */
export function buildDraft(
  kind: DraftKind,
  assets: readonly Asset[],
  details: Partial<DraftDetails> = {},
): MovementDraft {
  const draft = assets.reduce(
    (current, asset) => addItem(current, createItem(asset, randomUUID(), NO_POSITION)),
    createDraft(kind, randomUUID()),
  );
  return { ...draft, ...details };
}

/** What confirming that draft saves. */
export function buildBatchAction(
  kind: DraftKind,
  assets: readonly Asset[],
  details: Partial<DraftDetails> = {},
): DraftAction {
  const draft = buildDraft(kind, assets, details);
  return buildDraftAction(draft, listDraftEntries(draft, assets), NO_POSITION);
}
