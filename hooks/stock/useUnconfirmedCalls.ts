import { listUnconfirmedCalls, type UnconfirmedCall } from '@/db/stock/unconfirmed-calls';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isCallInFlight } from '@/services/stock/send-stock-call';

/** The ledger calls that ended without a response. */
export function useUnconfirmedCalls(): UnconfirmedCall[] {
  const calls = useDatabaseQuery(['unconfirmedStockCalls'], listUnconfirmedCalls).data ?? [];
  return calls.filter((call) => !isCallInFlight(call));
}
