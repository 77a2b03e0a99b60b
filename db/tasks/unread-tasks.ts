import type { Reader, Transaction } from '@/db/database';
import type { TaskNote } from '@/domain/rows';
import type { TaskType } from '@/domain/tasks/task-rules';

/**
 * Call it with a page's `entries` after its tasks are stored and before the entries are. Someone else's note, an
 * assignment to the user, or a status change other than starting marks a task that the user has or created. A first
 * download leaves finished tasks read.
 */
export async function markTasksUnread(
  transaction: Transaction,
  userId: string,
  entries: readonly TaskNote[],
): Promise<void> {
  const notableEntries = entries
    .filter(
      ({ kind, status, by_user_id, assignee_id }) =>
        by_user_id !== userId &&
        (kind === 'note' || assignee_id === userId || (kind === 'status' && status !== 'in_progress')),
    )
    .map(({ id, task_id }) => ({ id, task_id }));
  if (notableEntries.length === 0) return;
  await transaction.execute(
    `INSERT OR IGNORE INTO unread_tasks (task_id)
     SELECT tasks.id FROM json_each(?) AS entries CROSS JOIN tasks ON tasks.id = entries.value ->> 'task_id'
     WHERE entries.value ->> 'id' NOT IN (SELECT id FROM task_notes)
       AND ? IN (tasks.assignee_id, tasks.created_by)
       AND (tasks.status IN ('open', 'in_progress') OR (SELECT is_state_complete FROM sync_state))`,
    [JSON.stringify(notableEntries), userId],
  );
}

export function markTaskRead(transaction: Transaction, taskId: string): Promise<void> {
  return transaction.execute('DELETE FROM unread_tasks WHERE task_id = ?', [taskId]);
}

/** A null `type` means every type. */
export function markAllTasksRead(transaction: Transaction, type: TaskType | null): Promise<void> {
  return transaction.execute(
    'DELETE FROM unread_tasks WHERE EXISTS (SELECT 1 FROM tasks WHERE id = task_id AND type = coalesce(?, type))',
    [type],
  );
}

/** A null `type` means every type. */
export async function countUnreadTasks(reader: Reader, type: TaskType | null): Promise<number> {
  const row = await reader.selectRow<{ task_count: number }>(
    `SELECT count(*) AS task_count FROM unread_tasks CROSS JOIN tasks ON tasks.id = unread_tasks.task_id
     WHERE tasks.type = coalesce(?, tasks.type)`,
    [type],
  );
  return row?.task_count ?? 0;
}
