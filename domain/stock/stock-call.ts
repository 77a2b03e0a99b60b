import type { Schemas } from '@/domain/rows';

/** A ledger operation. It needs a connection and is never queued. `body.id` becomes the id of its transaction. */
export type StockCall =
  | { kind: 'disburse'; body: Schemas['DisburseRequest'] & { id: string } }
  | { kind: 'receive'; body: Schemas['ReceiveRequest'] }
  | { kind: 'transfer'; body: Schemas['TransferRequest'] }
  | { kind: 'reverse'; body: Schemas['ReverseRequest'] };

/**
 * What is known of a call that got no response: `applied` once a pull delivers its transaction, and `not_applied` once
 * a complete pull that began after the call lacks it.
 */
export type CallOutcome = 'unknown' | 'applied' | 'not_applied';
