import type { Reader } from '@/db/database';

export type Workload = {
  assignee_id: string;
  display_name: string;
  is_active: boolean;
  open_count: number;
  in_progress_count: number;
  overdue_count: number;
  /** Finished in the last `RECENT_DAY_COUNT` days. */
  done_count: number;
};

export const RECENT_DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

const buildCount = (condition: string): string =>
  `(SELECT count(*) FROM tasks WHERE assignee_id = user_profiles.id AND ${condition})`;

/** Every active account, and each deactivated one that still has work. The most overdue come first. */
export function listWorkloads(reader: Reader, currentTime: number): Promise<Workload[]> {
  return reader.selectRows(
    `SELECT id AS assignee_id, display_name, active AS is_active,
       ${buildCount("status = 'open'")} AS open_count,
       ${buildCount("status = 'in_progress'")} AS in_progress_count,
       ${buildCount("status IN ('open', 'in_progress') AND due_at < ?")} AS overdue_count,
       ${buildCount("status = 'done' AND updated_at >= ?")} AS done_count
     FROM user_profiles
     WHERE email IS NOT NULL AND (active OR open_count + in_progress_count > 0)
     ORDER BY overdue_count DESC, open_count + in_progress_count DESC, display_name`,
    [new Date(currentTime).toISOString(), new Date(currentTime - RECENT_DAY_COUNT * DAY_MS).toISOString()],
  );
}
