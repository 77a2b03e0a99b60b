import type { ChangeInput } from '@/domain/changes/change';
import { isEligible, type DraftEntry } from '@/domain/checkout/draft-entries';
import { getDestination, type MovementDraft } from '@/domain/checkout/movement-draft';
import { attachPhotos, attachSignature } from '@/domain/photos/draft-photo';
import type { PositionStamp } from '@/domain/position/position-stamp';
import type { Photo } from '@/domain/rows';

export type DraftAction = { changes: ChangeInput<'movements.insert'>[]; photos: Omit<Photo, 'by_user_id'>[] };

/**
 * One movement per eligible entry, in the order of scanning, and the attachments of the batch. An entry that was
 * scanned without a position takes `currentStamp`.
 */
export function buildDraftAction(
  draft: MovementDraft,
  entries: readonly DraftEntry[],
  currentStamp: PositionStamp,
): DraftAction {
  const { kind, batch_id, due_at } = draft;
  const sharedValues = { kind, batch_id, due_at, note: draft.note.trim(), ...getDestination(draft) };
  return {
    changes: entries
      .filter(isEligible)
      .reverse()
      .map(({ item: { movement_id, stamp, ...itemValues } }) => ({
        type: 'movements.insert',
        record_id: movement_id,
        payload: { ...sharedValues, ...itemValues, ...(stamp.lat === null ? currentStamp : stamp) },
      })),
    photos: [
      ...attachPhotos(draft.photos, 'movement_batch', batch_id),
      ...attachSignature(draft.signature, 'movement_batch', batch_id),
    ],
  };
}
