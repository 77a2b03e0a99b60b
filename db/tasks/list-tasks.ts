import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';
import { getCodeKey } from '@/domain/assets/normalise-code';
import { parseSearch } from '@/domain/assets/parse-search';
import type { Task } from '@/domain/rows';
import { isActiveStatus, TASK_STATUSES, type TaskStatus, type TaskType } from '@/domain/tasks/task-rules';
import type { SqlValue } from '@/services/services';

/** A task with what its card shows. A name is null while the row that it comes from has not arrived. */
export type TaskSummary = Task & {
  assignee_name: string | null;
  asset_code: string | null;
  category_icon: string | null;
  location_name: string | null;
  holder_name: string | null;
  note_count: number;
  photo_count: number;
  is_unread: boolean;
};

/** Null matches every value. */
export type TaskFilter = { type: TaskType | null; assigneeId: string | null; searchText: string };

/** `unread` lists the unread tasks of every status. */
export type TaskTab = TaskStatus | 'unread';

/** Counting stops here, so that it costs the same however many tasks there are. */
export const MAX_TASK_COUNT = 100;

type Condition = { sql: string; parameters: SqlValue[] };

const SUMMARY_COLUMNS = `
  tasks.*,
  assignees.display_name AS assignee_name,
  assets.code AS asset_code,
  categories.icon AS category_icon,
  locations.name AS location_name,
  holders.display_name AS holder_name,
  (SELECT count(*) FROM task_notes WHERE task_id = tasks.id AND kind = 'note' AND text != '') AS note_count,
  (SELECT total(photo_count) FROM task_notes WHERE task_id = tasks.id)
    + (SELECT count(*) FROM photos WHERE parent_id = tasks.id AND NOT is_signature) AS photo_count,
  tasks.id IN (SELECT task_id FROM unread_tasks) AS is_unread`;

const SUMMARY_JOINS = `
  LEFT JOIN user_profiles AS assignees ON assignees.id = tasks.assignee_id
  LEFT JOIN assets ON assets.id = tasks.asset_id
  LEFT JOIN categories ON categories.id = assets.category_id
  LEFT JOIN locations ON locations.id = assets.location_id
  LEFT JOIN user_profiles AS holders ON holders.id = assets.holder_user_id`;

const DUE_ORDER = 'tasks.due_at NULLS LAST, tasks.created_at, tasks.rowid';
const UPDATE_ORDER = 'tasks.updated_at DESC, tasks.rowid DESC';

function joinConditions(conditions: readonly Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || 'true'})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Matches words of the title or description, or a part of the asset's code or description. */
function buildSearchCondition(searchText: string): Condition {
  const { matchExpression, substrings } = parseSearch(searchText);
  const wordConditions: Condition[] = substrings.map((substring) => ({
    sql: 'instr(lower(tasks.title || tasks.description), ?)',
    parameters: [substring],
  }));
  if (matchExpression !== null) {
    wordConditions.push({
      sql: '+tasks.rowid IN (SELECT rowid FROM task_search WHERE task_search MATCH ?)',
      parameters: [matchExpression],
    });
  }
  const assetCondition = {
    sql: `EXISTS (SELECT 1 FROM assets AS linked
      WHERE linked.id = tasks.asset_id AND instr(linked.code_key || ' ' || lower(linked.description), ?))`,
    parameters: [getCodeKey(searchText)],
  };
  if (wordConditions.length === 0) return assetCondition;
  return joinConditions([joinConditions(wordConditions, 'AND'), assetCondition], 'OR');
}

function buildFilterCondition({ type, assigneeId, searchText }: TaskFilter): Condition {
  const conditions: Condition[] = [];
  if (type !== null) conditions.push({ sql: 'tasks.type = ?', parameters: [type] });
  if (assigneeId !== null) conditions.push({ sql: 'tasks.assignee_id = ?', parameters: [assigneeId] });
  if (searchText.trim() !== '') conditions.push(buildSearchCondition(searchText));
  return joinConditions(conditions, 'AND');
}

/** Active tasks by due date; finished and unread ones with the latest change first. */
export function listTasks(
  reader: Reader,
  tab: TaskTab,
  filter: TaskFilter,
  page: Page,
): Promise<TaskSummary[]> {
  const statusConditions = tab === 'unread' ? [] : [{ sql: 'tasks.status = ?', parameters: [tab] }];
  const { sql, parameters } = joinConditions([...statusConditions, buildFilterCondition(filter)], 'AND');
  const source =
    tab === 'unread' ? 'unread_tasks CROSS JOIN tasks ON tasks.id = unread_tasks.task_id' : 'tasks';
  const order = tab !== 'unread' && isActiveStatus(tab) ? DUE_ORDER : UPDATE_ORDER;
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM ${source} ${SUMMARY_JOINS} WHERE ${sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
}

/** Each count is at most `MAX_TASK_COUNT`. */
export async function countTasks(reader: Reader, filter: TaskFilter): Promise<Record<TaskStatus, number>> {
  const { sql, parameters } = buildFilterCondition(filter);
  // A search runs once for all statuses. Without one, each count reads an index and stops at the limit.
  const materialization = filter.searchText.trim() === '' ? 'NOT MATERIALIZED' : 'MATERIALIZED';
  const columns = TASK_STATUSES.map(
    (status) =>
      `(SELECT count(*) FROM (SELECT 1 FROM matches WHERE status = '${status}' LIMIT ${MAX_TASK_COUNT})) AS ${status}`,
  );
  const counts = await reader.selectRow(
    `WITH matches AS ${materialization} (SELECT status FROM tasks WHERE ${sql}) SELECT ${columns.join(', ')}`,
    parameters,
  );
  return counts as Record<TaskStatus, number>;
}

/** Active tasks first. */
export function listAssetTasks(reader: Reader, assetId: string, limit: number): Promise<TaskSummary[]> {
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM tasks ${SUMMARY_JOINS} WHERE tasks.asset_id = ?
     ORDER BY tasks.status IN ('done', 'cancelled'), ${UPDATE_ORDER} LIMIT ?`,
    [assetId, limit],
  );
}

export function findTaskSummary(reader: Reader, id: string): Promise<TaskSummary | null> {
  return reader.selectRow(`SELECT ${SUMMARY_COLUMNS} FROM tasks ${SUMMARY_JOINS} WHERE tasks.id = ?`, [id]);
}
