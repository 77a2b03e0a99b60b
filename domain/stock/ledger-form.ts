import type { StockBalance } from '@/domain/rows';
import { parseQuantity, type QuantityError } from '@/domain/stock/quantity';
import type { StockCall } from '@/domain/stock/stock-call';

export type LedgerFormKind = Exclude<StockCall['kind'], 'reverse'>;

export type LedgerFormValues = {
  itemId: string | null;
  /** Where the stock leaves. Unused by a receipt. */
  sourceId: string | null;
  /** Where the stock arrives. Unused by a disbursement. */
  destinationId: string | null;
  quantityText: string;
  recipientId: string | null;
  /** The delivery reference of a receipt. */
  reason: string;
};

export type LedgerForm = LedgerFormValues & {
  kind: LedgerFormKind;
  callId: string;
  taskId: string | null;
  recipientName: string | null;
  /** On hand in the source. */
  available: number;
};

export type LedgerFormErrors = {
  isItemMissing: boolean;
  isDestinationMissing: boolean;
  isRecipientMissing: boolean;
  isReasonMissing: boolean;
  quantityError: QuantityError | 'shortage' | null;
};

/** The first of `preferredIds` that has stock, else the first balance that has. */
export function selectSource<Balance extends StockBalance>(
  balances: readonly Balance[],
  preferredIds: readonly (string | null)[],
): Balance | null {
  const stocked = balances.filter(({ quantity }) => quantity > 0);
  const preferred = preferredIds.flatMap((id) => stocked.filter(({ location_id }) => location_id === id));
  return preferred[0] ?? stocked[0] ?? null;
}

/** `chosenId` unless it is the source, else the only other store. Null when the user must choose. */
export function selectDestinationId(
  storeIds: readonly string[],
  sourceId: string | null,
  chosenId: string | null,
): string | null {
  if (chosenId !== null && chosenId !== sourceId) return chosenId;
  const [candidateId, otherCandidateId] = storeIds.filter((id) => id !== sourceId);
  return otherCandidateId === undefined ? (candidateId ?? null) : null;
}

export function findLedgerFormErrors(form: LedgerForm): LedgerFormErrors {
  const { kind, itemId, destinationId } = form;
  const { quantity, error } = parseQuantity(form.quantityText);
  const isShort = kind !== 'receive' && itemId !== null && quantity !== null && quantity > form.available;
  return {
    isItemMissing: itemId === null,
    isDestinationMissing: kind !== 'disburse' && destinationId === null,
    isRecipientMissing: kind === 'disburse' && form.recipientName === null,
    isReasonMissing: kind !== 'transfer' && form.reason.trim() === '',
    quantityError: isShort ? 'shortage' : error,
  };
}

/** Null while the form has an error. */
export function buildStockCall(form: LedgerForm): StockCall | null {
  const { kind, itemId, sourceId, destinationId, recipientName, taskId } = form;
  const { quantity } = parseQuantity(form.quantityText);
  const hasError = Object.values(findLedgerFormErrors(form)).some(Boolean);
  if (hasError || itemId === null || quantity === null) return null;

  const body = { id: form.callId, item_id: itemId, qty: quantity, reason: form.reason.trim() };
  if (kind === 'disburse' && sourceId !== null && recipientName !== null) {
    return { kind, body: { ...body, location_id: sourceId, recipient: recipientName, task_id: taskId } };
  }
  if (kind === 'transfer' && sourceId !== null && destinationId !== null) {
    return { kind, body: { ...body, from_location_id: sourceId, to_location_id: destinationId } };
  }
  if (kind === 'receive' && destinationId !== null) {
    return { kind, body: { ...body, location_id: destinationId } };
  }
  return null;
}
