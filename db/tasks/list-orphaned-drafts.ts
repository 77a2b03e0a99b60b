import type { Reader } from '@/db/database';
import {
  NOTE_DRAFT_PREFIX,
  parseOrphanedDraft,
  REPORT_DRAFT_PREFIX,
  type NoteDraftValues,
  type OrphanedDraft,
} from '@/domain/tasks/task-drafts';
import type { ReportFormValues } from '@/domain/tasks/task-forms';

type DraftRow = { key: string; task_id: string; json_value: NoteDraftValues | ReportFormValues };

/** The drafts whose task is not on the device. None during a full download, which may still deliver the task. */
export async function listOrphanedDrafts(reader: Reader): Promise<OrphanedDraft[]> {
  const rows = await reader.selectRows<DraftRow>(
    `SELECT key, substr(key, instr(key, ':') + 1) AS task_id, json_value FROM drafts
     WHERE (key GLOB '${NOTE_DRAFT_PREFIX}*' OR key GLOB '${REPORT_DRAFT_PREFIX}*')
       AND task_id NOT IN (SELECT id FROM tasks) AND (SELECT is_state_complete FROM sync_state)
     ORDER BY key`,
  );
  return rows.map(({ key, task_id, json_value }) => parseOrphanedDraft(key, task_id, json_value));
}
