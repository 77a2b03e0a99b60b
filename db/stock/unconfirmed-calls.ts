import type { Reader, Transaction } from '@/db/database';
import { deleteLocalValue, saveLocalValue } from '@/db/local-values';
import type { CallOutcome, StockCall } from '@/domain/stock/stock-call';

export type StoredCall = {
  call: StockCall;
  /** When the request was sent or, once it has failed, when it failed. By the server's clock. */
  attemptedAt: string;
  /** False while the request is in flight, and after the app was killed during it. */
  hasFailed: boolean;
  /** Set by `markCallsChecked`. */
  isChecked?: boolean;
};

export type UnconfirmedCall = StoredCall & {
  outcome: CallOutcome;
  item_name: string | null;
  unit: string | null;
};

const KEY_PREFIX = 'stock-call:';

export function saveCall(transaction: Transaction, storedCall: StoredCall): Promise<void> {
  return saveLocalValue(transaction, 'drafts', KEY_PREFIX + storedCall.call.body.id, storedCall);
}

export function deleteCall(transaction: Transaction, callId: string): Promise<void> {
  return deleteLocalValue(transaction, 'drafts', KEY_PREFIX + callId);
}

/** Ends a complete pull that began after each of `calls` ended. A call that was repeated meanwhile is left alone. */
export async function markCallsChecked(
  transaction: Transaction,
  calls: readonly StoredCall[],
): Promise<void> {
  for (const { call, attemptedAt } of calls) {
    await transaction.execute(
      `UPDATE drafts SET json_value = json_set(json_value, '$.isChecked', json('true'))
       WHERE key = ? AND json_value ->> 'attemptedAt' = ?`,
      [KEY_PREFIX + call.body.id, attemptedAt],
    );
  }
}

/** The calls that have no response, oldest first, each with what the pulled ledger says about it. */
export async function listUnconfirmedCalls(reader: Reader): Promise<UnconfirmedCall[]> {
  const rows = await reader.selectRows<{ json_value: StoredCall } & Omit<UnconfirmedCall, keyof StoredCall>>(
    `SELECT json_value, item.name AS item_name, item.unit,
       CASE
         WHEN EXISTS (SELECT 1 FROM stock_transactions WHERE id = json_value ->> '$.call.body.id') THEN 'applied'
         WHEN (SELECT is_history_complete AND json_value ->> 'isChecked' FROM sync_state)
           THEN 'not_applied'
         ELSE 'unknown'
       END AS outcome
     FROM drafts
     LEFT JOIN stock_transactions AS original ON original.id = json_value ->> '$.call.body.transaction_id'
     LEFT JOIN stock_items AS item ON item.id = coalesce(json_value ->> '$.call.body.item_id', original.item_id)
     WHERE key GLOB '${KEY_PREFIX}*' ORDER BY json_value ->> 'attemptedAt'`,
  );
  return rows.map(({ json_value, ...columns }) => ({ ...json_value, ...columns }));
}
