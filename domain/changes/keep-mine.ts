import { splitChangeType, type FieldValues, type PendingChange } from '@/domain/changes/change';
import { pickEditableValues } from '@/domain/changes/editable-values';
import { getLaterTimestamp } from '@/domain/changes/effects';
import type { Asset } from '@/domain/rows';

/**
 * Rewrites a conflicting change so that it applies on the server row that the user was shown, and its dependants so
 * that they follow it. Returns the change, then the dependants.
 */
export function rebaseOnServerRow(
  conflict: PendingChange,
  dependants: readonly PendingChange[],
): PendingChange[] {
  const serverRow = conflict.problem?.current_row;
  if (serverRow === undefined) throw new Error(`Change ${conflict.id} has no current_row to rebase on`);

  const rebasedChanges =
    conflict.type === 'movements.insert'
      ? [rebaseMovement(conflict, serverRow as Asset), ...dependants]
      : rebaseEdits(conflict, dependants, serverRow);
  return orderAfter(rebasedChanges, conflict.problem?.changed_at ?? null);
}

function rebaseMovement(change: PendingChange & { type: 'movements.insert' }, asset: Asset): PendingChange {
  const is_transfer = change.payload.kind === 'check_out' && asset.checked_out_at !== null;
  return {
    ...change,
    payload: { ...change.payload, base_movement_id: asset.custody_movement_id, is_transfer },
  };
}

/**
 * A later edit takes the server's value as its base only for the fields that no edit so far writes. If it writes a
 * field that the colleague also changed, it conflicts in turn, so the user decides on every value that is replaced.
 */
function rebaseEdits(
  conflict: PendingChange,
  dependants: readonly PendingChange[],
  serverRow: FieldValues,
): PendingChange[] {
  const serverValues = pickEditableValues(splitChangeType(conflict.type).table, serverRow);
  const writtenFields = new Set(Object.keys(conflict.payload));
  const rebasedDependants = dependants.map((change) => {
    Object.keys(change.payload).forEach((field) => writtenFields.add(field));
    const unwrittenValues = Object.entries(serverValues).filter(([field]) => !writtenFields.has(field));
    return { ...change, base_values: { ...change.base_values, ...Object.fromEntries(unwrittenValues) } };
  });
  return [
    { ...conflict, base_version: Number(serverRow.version), base_values: serverValues },
    ...rebasedDependants,
  ];
}

/** Keeps the history in the order of application: the kept changes come after the one that they override. */
function orderAfter(changes: readonly PendingChange[], timestamp: string | null): PendingChange[] {
  return changes.map((change, index) => {
    const earliest = timestamp && new Date(Date.parse(timestamp) + index + 1).toISOString();
    return { ...change, occurred_at: getLaterTimestamp(earliest, change.occurred_at) };
  });
}
