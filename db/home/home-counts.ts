import type { Reader } from '@/db/database';

export type HomeCounts = { task_count: number; run_count: number; take_count: number };

/** A run or a take counts until a supervisor has closed or approved it. */
export async function getHomeCounts(reader: Reader): Promise<HomeCounts> {
  const counts = await reader.selectRow<HomeCounts>(
    `SELECT
       (SELECT count(*) FROM tasks WHERE status IN ('open', 'in_progress')) AS task_count,
       (SELECT count(*) FROM verification_runs WHERE status IN ('open', 'submitted')) AS run_count,
       (SELECT count(*) FROM stock_takes WHERE status IN ('open', 'submitted')) AS take_count`,
  );
  return counts as HomeCounts;
}
