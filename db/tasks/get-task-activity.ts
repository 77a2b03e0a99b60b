import type { Reader } from '@/db/database';
import { listPhotos, type ListedPhoto } from '@/db/photos/list-photos';
import type { ChangeState } from '@/domain/changes/change';
import type { TaskNote } from '@/domain/rows';

export type ActivityEntry = TaskNote & {
  author_name: string | null;
  assignee_name: string | null;
  /** The state of the change that made this entry; null once the server has accepted it. */
  change_state: ChangeState | null;
  photos: ListedPhoto[];
};

export type TaskActivity = { entries: ActivityEntry[]; hasEarlierEntries: boolean };

/** The latest `limit` entries, oldest first. */
export async function getTaskActivity(reader: Reader, taskId: string, limit: number): Promise<TaskActivity> {
  // An entry has the time of its change, and no two queued changes share a time.
  const rows = await reader.selectRows<Omit<ActivityEntry, 'photos'>>(
    `SELECT task_notes.*, authors.display_name AS author_name, assignees.display_name AS assignee_name,
       (SELECT state FROM pending_changes
        WHERE subject_id = task_notes.task_id AND occurred_at = task_notes.at
          AND +state IN ('queued', 'conflict', 'rejected')) AS change_state
     FROM task_notes
     LEFT JOIN user_profiles AS authors ON authors.id = task_notes.by_user_id
     LEFT JOIN user_profiles AS assignees ON assignees.id = task_notes.assignee_id
     WHERE task_notes.task_id = ?
     ORDER BY task_notes.at DESC, task_notes.id DESC LIMIT ?`,
    [taskId, limit + 1],
  );
  const entries = rows.slice(0, limit).reverse();
  const photos = await listPhotos(
    reader,
    entries.map(({ id }) => id),
  );
  return {
    entries: entries.map((entry) => ({
      ...entry,
      photos: photos.filter(({ parent_id }) => parent_id === entry.id),
    })),
    hasEarlierEntries: rows.length > limit,
  };
}

export function findLatestNote(
  reader: Reader,
  taskId: string,
): Promise<Pick<ActivityEntry, 'by_user_id' | 'author_name'> | null> {
  return reader.selectRow(
    `SELECT by_user_id, (SELECT display_name FROM user_profiles WHERE id = by_user_id) AS author_name
     FROM task_notes WHERE task_id = ? AND kind = 'note' ORDER BY at DESC, id DESC LIMIT 1`,
    [taskId],
  );
}
