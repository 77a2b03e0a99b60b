import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';
import { getCodeKey } from '@/domain/assets/normalise-code';
import { listTokens } from '@/domain/assets/parse-search';
import type { StockBalance, StockItem } from '@/domain/rows';
import type { SqlValue } from '@/services/services';

export type StockItemFilter = { searchText: string; storeId: string | null; isLowOnly: boolean };
/** `quantity` is on hand in the filter's store, or in all stores. */
export type StockItemSummary = StockItem & { quantity: number };
export type StoreBalance = StockBalance & { location_name: string | null };

export const NO_ITEM_FILTER: StockItemFilter = { searchText: '', storeId: null, isLowOnly: false };

// Sums whole thousandths, because a sum of REAL values is not exact.
const SUMMARIES = `
  SELECT stock_items.rowid AS item_rowid, stock_items.*, (
    SELECT sum(CAST(round(quantity * 1000) AS INTEGER)) / 1000.0 FROM stock_balances
    WHERE item_id = stock_items.id AND location_id = coalesce(?, location_id)
  ) AS stored_quantity
  FROM stock_items`;

function buildSource({ searchText, storeId, isLowOnly }: StockItemFilter): [string, SqlValue[]] {
  const conditions = ['true'];
  const parameters: SqlValue[] = [storeId];
  const text = searchText.trim();
  if (text !== '') {
    // instr finds a part of a code, and a word in a script without spaces.
    conditions.push(`(instr(code_key, ?) OR instr(name, ?)
      OR item_rowid IN (SELECT rowid FROM stock_item_search WHERE stock_item_search MATCH ?))`);
    const prefixes = listTokens(text).map((token) => `"${token}"*`);
    parameters.push(getCodeKey(text), text, prefixes.join(' ') || '""');
  }
  if (storeId !== null) conditions.push('stored_quantity IS NOT NULL');
  if (isLowOnly) conditions.push('reorder_level > 0 AND coalesce(stored_quantity, 0) <= reorder_level');
  return [`FROM (${SUMMARIES}) WHERE ${conditions.join(' AND ')}`, parameters];
}

export function listStockItems(
  reader: Reader,
  filter: StockItemFilter,
  { limit, offset }: Page,
): Promise<StockItemSummary[]> {
  const [source, parameters] = buildSource(filter);
  return reader.selectRows(
    `SELECT id, code, code_key, name, unit, reorder_level, version, coalesce(stored_quantity, 0) AS quantity
     ${source} ORDER BY name COLLATE NOCASE, id LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function countStockItems(reader: Reader, filter: StockItemFilter): Promise<number> {
  const [source, parameters] = buildSource(filter);
  const row = await reader.selectRow<{ count: number }>(`SELECT count(*) AS count ${source}`, parameters);
  return row?.count ?? 0;
}

/** The stores that have or had the item, largest balance first. */
export function listItemBalances(reader: Reader, itemId: string): Promise<StoreBalance[]> {
  return reader.selectRows(
    `SELECT stock_balances.*, locations.name AS location_name
     FROM stock_balances LEFT JOIN locations ON locations.id = location_id
     WHERE item_id = ? ORDER BY quantity DESC, location_name`,
    [itemId],
  );
}
