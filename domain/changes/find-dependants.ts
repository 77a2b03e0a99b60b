import { splitChangeType, type Change } from '@/domain/changes/change';

/** The values of a payload's `*_id` and `*_ids` fields. */
export function listReferencedIds(change: { payload: object }): unknown[] {
  return Object.entries(change.payload).flatMap(([field, value]) => (/_ids?$/.test(field) ? value : []));
}

/**
 * Returns the changes that `isBlocker` selects together with every later change that depends on one of them, directly
 * or not. A change depends on an earlier one that has the same record, or that inserts a record which it refers to.
 * `changes` is in queue order.
 */
export function findBlockedChanges<Item extends Change>(
  changes: readonly Item[],
  isBlocker: (change: Item) => boolean,
): Set<Item> {
  const blockedChanges = new Set<Item>();
  const blockedRecordIds = new Set<string>();
  const missingRecordIds = new Set<unknown>();
  for (const change of changes) {
    const isBlocked =
      isBlocker(change) ||
      blockedRecordIds.has(change.record_id) ||
      (missingRecordIds.size > 0 && listReferencedIds(change).some((id) => missingRecordIds.has(id)));
    if (!isBlocked) continue;
    blockedChanges.add(change);
    blockedRecordIds.add(change.record_id);
    if (splitChangeType(change.type).op === 'insert') missingRecordIds.add(change.record_id);
  }
  return blockedChanges;
}

export function findDependants<Item extends Change>(changes: readonly Item[], changeId: string): Item[] {
  return [...findBlockedChanges(changes, ({ id }) => id === changeId)].filter(({ id }) => id !== changeId);
}
