import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';
import type { StockCount, StockItem, StockTake } from '@/domain/rows';

export type TakeSummary = StockTake & {
  location_name: string | null;
  creator_name: string | null;
  counted_count: number;
  variance_count: number;
  /** Items in stock there that have no count. Zero once the take has ended, because balances move on. */
  uncounted_count: number;
};

export type TakeLineGroup = 'uncounted' | 'counted' | 'variances' | 'matches';

/** An item of a take. `quantity` is its current balance in the store. */
export type TakeLine = Pick<StockItem, 'name' | 'code' | 'unit'> & { item_id: string; quantity: number } & (
    | { count_id: null }
    | (Pick<StockCount, 'system_qty' | 'seen_qty' | 'counted_qty' | 'at'> & {
        count_id: string;
        counter_name: string | null;
      })
  );

const IS_ACTIVE = "take.status IN ('open', 'submitted')";
const IS_UNCOUNTED = `balance.location_id = take.location_id AND balance.quantity > 0 AND ${IS_ACTIVE}
  AND NOT EXISTS (SELECT 1 FROM stock_counts WHERE item_id = balance.item_id AND take_id = take.id)`;

const SUMMARY_COLUMNS = `take.*,
  (SELECT name FROM locations WHERE id = take.location_id) AS location_name,
  (SELECT display_name FROM user_profiles WHERE id = take.created_by) AS creator_name,
  (SELECT count(*) FROM stock_counts WHERE take_id = take.id) AS counted_count,
  (SELECT count(*) FROM stock_counts WHERE take_id = take.id AND counted_qty <> system_qty) AS variance_count,
  (SELECT count(*) FROM stock_balances AS balance WHERE ${IS_UNCOUNTED}) AS uncounted_count`;

export function findTakeSummary(reader: Reader, takeId: string): Promise<TakeSummary | null> {
  return reader.selectRow(`SELECT ${SUMMARY_COLUMNS} FROM stock_takes AS take WHERE id = ?`, [takeId]);
}

/** Open and submitted takes by store name, or ended takes newest first. */
export function listTakeSummaries(
  reader: Reader,
  isActive: boolean,
  { limit, offset }: Page,
): Promise<TakeSummary[]> {
  const order = isActive ? 'location_name COLLATE NOCASE' : 'created_at DESC';
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM stock_takes AS take WHERE (${IS_ACTIVE}) = ? ORDER BY ${order}, id LIMIT ? OFFSET ?`,
    [Number(isActive), limit, offset],
  );
}

const SELECT_UNCOUNTED = `
  SELECT item.id AS item_id, item.name, item.code, item.unit, balance.quantity, NULL AS count_id
  FROM stock_takes AS take
  JOIN stock_balances AS balance ON ${IS_UNCOUNTED}
  JOIN stock_items AS item ON item.id = balance.item_id
  WHERE take.id = ?`;

const LINE_COLUMNS = `item.id AS item_id, item.name, item.code, item.unit,
  coalesce((SELECT quantity FROM stock_balances WHERE item_id = item.id AND location_id = take.location_id), 0) AS quantity,
  stock_counts.id AS count_id, system_qty, seen_qty, counted_qty, at,
  (SELECT display_name FROM user_profiles WHERE id = counted_by) AS counter_name`;

const SELECT_COUNTED = `
  SELECT ${LINE_COLUMNS} FROM stock_takes AS take
  JOIN stock_counts ON stock_counts.take_id = take.id
  JOIN stock_items AS item ON item.id = stock_counts.item_id
  WHERE take.id = ?`;

const BY_NAME = 'ORDER BY item.name COLLATE NOCASE, item.id';

const LINE_QUERIES: Record<TakeLineGroup, string> = {
  uncounted: `${SELECT_UNCOUNTED} ${BY_NAME}`,
  counted: `${SELECT_COUNTED} ORDER BY at DESC, item.id`,
  variances: `${SELECT_COUNTED} AND counted_qty <> system_qty ${BY_NAME}`,
  matches: `${SELECT_COUNTED} AND counted_qty = system_qty ${BY_NAME}`,
};

export function listTakeLines(
  reader: Reader,
  takeId: string,
  group: TakeLineGroup,
  { limit, offset }: Page,
): Promise<TakeLine[]> {
  return reader.selectRows(`${LINE_QUERIES[group]} LIMIT ? OFFSET ?`, [takeId, limit, offset]);
}

/** The line of any item, whether or not the store is expected to have it. */
export function findTakeLine(reader: Reader, takeId: string, itemId: string): Promise<TakeLine | null> {
  return reader.selectRow(
    `SELECT ${LINE_COLUMNS} FROM stock_takes AS take
     JOIN stock_items AS item ON item.id = ?
     LEFT JOIN stock_counts ON stock_counts.take_id = take.id AND stock_counts.item_id = item.id
     WHERE take.id = ?`,
    [itemId, takeId],
  );
}

/** The uncounted item that follows `name` in the list, wrapping round to the first. */
export function findNextUncountedLine(
  reader: Reader,
  takeId: string,
  name: string,
): Promise<TakeLine | null> {
  return reader.selectRow(
    `${SELECT_UNCOUNTED} ORDER BY item.name < ? COLLATE NOCASE, item.name COLLATE NOCASE, item.id LIMIT 1`,
    [takeId, name],
  );
}
