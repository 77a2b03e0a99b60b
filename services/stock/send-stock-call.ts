import { deleteLocalValue } from '@/db/local-values';
import { deleteCall, saveCall, type StoredCall } from '@/db/stock/unconfirmed-calls';
import type { Schemas } from '@/domain/rows';
import type { StockCall } from '@/domain/stock/stock-call';
import type { Account } from '@/services/account/open-account';
import { getData, type ApiClient } from '@/services/api/api-client';
import { hasStatus } from '@/services/api/errors';

/** Any other failure, such as a timeout or a 5xx, leaves open whether an attempt with this id was applied. */
const REFUSAL_STATUSES = [400, 403, 409, 422];

/** The calls sent since the app started. */
const sentCallIds = new Set<string>();

function postCall(api: ApiClient, call: StockCall): Promise<Schemas['StockResult']> {
  switch (call.kind) {
    case 'disburse':
      return getData(api.POST('/stock/disburse', { body: call.body }));
    case 'receive':
      return getData(api.POST('/stock/receive', { body: call.body }));
    case 'transfer':
      return getData(api.POST('/stock/transfer', { body: call.body }));
    case 'reverse':
      return getData(api.POST('/stock/reverse', { body: call.body }));
  }
}

/** A stored call that has not failed is either in flight or was interrupted by the end of the previous process. */
export function isCallInFlight({ call, hasFailed }: StoredCall): boolean {
  return !hasFailed && sentCallIds.has(call.body.id);
}

/**
 * Sends `call` once, and resolves to the new balance. Throws `ApiError` for a refusal. Resolves to null when the outcome
 * is unknown: the call then stays in `listUnconfirmedCalls`, across restarts, until the user dismisses or repeats it.
 * `draftKey` names the form's draft, which is deleted first so that the form cannot send it again under another id.
 */
export async function sendStockCall(
  account: Account,
  call: StockCall,
  draftKey?: string,
): Promise<number | null> {
  const { api, database, sync } = account;
  const getTimestamp = (): string => new Date(account.getCurrentTime()).toISOString();

  sentCallIds.add(call.body.id);
  await database.write(async (transaction) => {
    await saveCall(transaction, { call, attemptedAt: getTimestamp(), hasFailed: false });
    if (draftKey !== undefined) await deleteLocalValue(transaction, 'drafts', draftKey);
  });
  try {
    const { quantity } = await postCall(api, call);
    await dismissStockCall(account, call.body.id);
    return quantity;
  } catch (error) {
    if (REFUSAL_STATUSES.some((status) => hasStatus(error, status))) {
      await dismissStockCall(account, call.body.id);
      throw error;
    }
    await database.write((transaction) =>
      saveCall(transaction, { call, attemptedAt: getTimestamp(), hasFailed: true }),
    );
    return null;
  } finally {
    sync.requestSync();
  }
}

export function dismissStockCall({ database }: Account, callId: string): Promise<void> {
  return database.write((transaction) => deleteCall(transaction, callId));
}
