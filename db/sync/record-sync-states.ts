import type { Reader } from '@/db/database';

export type RecordSyncState = 'waiting' | 'attention';

/** The state of every record, photo and photo parent that has unsynced work, by id. */
export async function getRecordSyncStates(reader: Reader): Promise<Partial<Record<string, RecordSyncState>>> {
  const rows = await reader.selectRows<{ id: string; has_problem: boolean }>(
    `SELECT id, max(state IN ('conflict', 'rejected', 'failed')) AS has_problem
     FROM (
       SELECT subject_id AS id, state FROM pending_changes WHERE state IN ('queued', 'conflict', 'rejected')
       UNION ALL
       SELECT record_id, state FROM pending_changes WHERE state IN ('queued', 'conflict', 'rejected')
       UNION ALL
       SELECT parent_id, state FROM photo_uploads WHERE state IN ('pending', 'failed')
       UNION ALL
       SELECT id, state FROM photo_uploads WHERE state IN ('pending', 'failed')
     )
     GROUP BY id`,
  );
  return Object.fromEntries(rows.map(({ id, has_problem }) => [id, has_problem ? 'attention' : 'waiting']));
}
