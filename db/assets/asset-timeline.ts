import type { Reader } from '@/db/database';
import { findRows, type Page } from '@/db/rows';
import type { AssetEdit, Movement, Task } from '@/domain/rows';

export type TimelineEntry = { id: string; at: string } & (
  { kind: 'movement'; row: Movement } | { kind: 'edit'; row: AssetEdit } | { kind: 'service'; row: Task }
);

/** Movements, edits and finished service jobs, newest first. */
export async function listTimelineEntries(
  reader: Reader,
  assetId: string,
  { limit, offset }: Page,
): Promise<TimelineEntry[]> {
  const entries = await reader.selectRows<Omit<TimelineEntry, 'row'>>(
    `SELECT 'movement' AS kind, id, at FROM movements WHERE asset_id = ?
     UNION ALL
     SELECT 'edit', id, at FROM asset_edits WHERE asset_id = ?
     UNION ALL
     SELECT 'service', id,
       coalesce((SELECT max(at) FROM task_notes WHERE task_id = tasks.id AND status = 'done'), updated_at)
     FROM tasks WHERE asset_id = ? AND type = 'service' AND +status = 'done'
     ORDER BY at DESC, kind, id
     LIMIT ? OFFSET ?`,
    [assetId, assetId, assetId, limit, offset],
  );
  const filter = { id: entries.map(({ id }) => id) };
  const rowsByKind: Record<TimelineEntry['kind'], { id: string }[]> = {
    movement: await findRows(reader, 'movements', filter),
    edit: await findRows(reader, 'asset_edits', filter),
    service: await findRows(reader, 'tasks', filter),
  };
  return entries.map(
    (entry) => ({ ...entry, row: rowsByKind[entry.kind].find(({ id }) => id === entry.id) }) as TimelineEntry,
  );
}
