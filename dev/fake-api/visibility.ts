import { hasPermission } from '@/domain/has-permission';
import type { Photo, TableName } from '@/domain/rows';

import type { Caller } from './accounts';
import type { OrganisationStore, StoredRow } from './organisation-store';

export const PHOTO_PARENT_TABLES: Record<Exclude<Photo['parent_type'], 'movement_batch'>, TableName> = {
  asset: 'assets',
  task: 'tasks',
  task_note: 'task_notes',
  verification: 'verification_items',
};

/** The task that `entry` is, or belongs to as a note or a photo. */
export function findOwningTask(store: OrganisationStore, entry: StoredRow): StoredRow<'tasks'> | undefined {
  const { table, row } = entry;
  if (table === 'tasks') return entry as StoredRow<'tasks'>;
  if (table === 'task_notes') return store.findEntry('tasks', (entry as StoredRow<'task_notes'>).row.task_id);
  if (!('parent_type' in row) || row.parent_type === 'movement_batch') return undefined;
  const parent = store.findEntry(PHOTO_PARENT_TABLES[row.parent_type], row.parent_id);
  return parent && findOwningTask(store, parent);
}

/** `former` means that the row belongs to a task that was reassigned away from the caller. */
export function getAccess({ actor, store }: Caller, entry: StoredRow): 'current' | 'former' | 'none' {
  const task = findOwningTask(store, entry);
  if (!task || hasPermission(actor.role, 'manageTasks') || task.row.assignee_id === actor.id)
    return 'current';
  return task.assigneeIds.includes(actor.id) ? 'former' : 'none';
}
