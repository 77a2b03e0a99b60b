import type { Reader } from '@/db/database';
import type { StockTransaction } from '@/domain/rows';

export type LedgerEntry = StockTransaction & {
  item_name: string | null;
  item_code: string | null;
  unit: string | null;
  location_name: string | null;
  other_location_name: string | null;
  user_name: string | null;
  is_reversed: boolean;
  /** An approved count has corrected the balance since, so the server would refuse a reversal. */
  is_settled: boolean;
};

const SELECT_ENTRIES = `
  SELECT entry.*, item.name AS item_name, item.code AS item_code, item.unit,
    (SELECT name FROM locations WHERE id = entry.location_id) AS location_name,
    (SELECT name FROM locations WHERE id = entry.other_location_id) AS other_location_name,
    (SELECT display_name FROM user_profiles WHERE id = entry.by_user_id) AS user_name,
    EXISTS (SELECT 1 FROM stock_transactions WHERE reversed_transaction_id = entry.id) AS is_reversed,
    entry.take_id IS NOT NULL OR EXISTS (
      SELECT 1 FROM stock_counts JOIN stock_takes AS take ON take.id = stock_counts.take_id
      WHERE stock_counts.item_id = entry.item_id AND stock_counts.at >= entry.at AND take.status = 'approved'
        AND take.location_id IN (entry.location_id, entry.other_location_id)
    ) AS is_settled
  FROM stock_transactions AS entry LEFT JOIN stock_items AS item ON item.id = entry.item_id`;

const AFTER_EVERY_TIMESTAMP = '9999';

/** Newest first, starting after `lastItem`. */
export function listLedgerEntries(
  reader: Reader,
  itemId: string,
  { limit, lastItem }: { limit: number; lastItem: LedgerEntry | null },
): Promise<LedgerEntry[]> {
  return reader.selectRows(
    `${SELECT_ENTRIES} WHERE entry.item_id = ? AND (entry.at, entry.id) < (?, ?)
     ORDER BY entry.at DESC, entry.id DESC LIMIT ?`,
    [itemId, lastItem?.at ?? AFTER_EVERY_TIMESTAMP, lastItem?.id ?? '', limit],
  );
}

/** The disbursements for a task, oldest first, including those that were reversed. */
export function listTaskParts(reader: Reader, taskId: string): Promise<LedgerEntry[]> {
  return reader.selectRows(
    `${SELECT_ENTRIES} WHERE entry.task_id = ? AND entry.kind = 'disburse' ORDER BY entry.at`,
    [taskId],
  );
}
