import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { findRecipientName } from '@/db/stock/recipient-options';
import type { StoreBalance } from '@/db/stock/stock-items';
import { listStoreIds } from '@/db/stock/store-ids';
import type { StockItem } from '@/domain/rows';
import {
  buildStockCall,
  findLedgerFormErrors,
  selectDestinationId,
  selectSource,
  type LedgerForm,
  type LedgerFormErrors,
  type LedgerFormKind,
  type LedgerFormValues,
} from '@/domain/stock/ledger-form';
import type { StockCall } from '@/domain/stock/stock-call';
import { useItemBalances } from '@/hooks/stock/useStockItems';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecentIds } from '@/hooks/useRecentIds';
import { useRow } from '@/hooks/useRow';
import { sendStockCall } from '@/services/stock/send-stock-call';
import { confirmDiscard } from '@/store/confirm-discard';
import { navigateBack } from '@/utils/navigate-back';

export type LedgerFormOptions = {
  readonly kind: LedgerFormKind;
  readonly taskId: string | null;
  readonly initialValues: LedgerFormValues;
  readonly draftKey: string;
  readonly saveDraft: (values: LedgerFormValues | null) => void;
};

/** `balance` is null when the call got no response. */
export type SentCall = { call: StockCall; balance: number | null };

export type LedgerFormState = {
  form: LedgerForm;
  errors: LedgerFormErrors;
  item: StockItem | null;
  balances: StoreBalance[];
  recentReasons: readonly string[];
  submitCount: number;
  /** The quantity that the server reported with a 409, until the user changes the item or store, or submits again. */
  serverAvailable: number | null;
  sentCall: SentCall | null;
  isSending: boolean;
  updateValues(values: Partial<LedgerFormValues>): void;
  /** Sends the form, or repeats the unconfirmed call with the same id and content. */
  submitForm(): void;
  /** Keeps the destination, the recipient and the reason. */
  startAnotherItem(): void;
  /** Leaves the screen, after asking whether to discard a typed quantity. */
  closeForm(): Promise<void>;
};

/** The state of the Disburse, Receive and Transfer forms. */
export function useLedgerForm(options: LedgerFormOptions): LedgerFormState {
  const { kind, taskId, initialValues, draftKey, saveDraft } = options;
  const account = useAccount();
  const { createUuid, playHaptic } = useServices();
  const recentStores = useRecentIds('stores');
  const recentReasons = useRecentIds(`${kind}Reasons`);
  const [values, setValues] = useState(initialValues);
  const [callId, setCallId] = useState(createUuid);
  const [submitCount, setSubmitCount] = useState(0);
  const [serverAvailable, setServerAvailable] = useState<number | null>(null);
  const [sentCall, setSentCall] = useState<SentCall | null>(null);

  const item = useRow('stock_items', values.itemId).data ?? null;
  const balances = useItemBalances(values.itemId).data ?? [];
  const storeIds = useDatabaseQuery(['storeIds'], listStoreIds).data ?? [];
  const recipientQuery = useDatabaseQuery(['recipientName', values.recipientId], (reader) =>
    findRecipientName(reader, values.recipientId),
  );
  // A chosen store stays chosen when a colleague empties it, so that stock never leaves another one unnoticed.
  const source =
    balances.find(({ location_id }) => location_id === values.sourceId) ??
    selectSource(balances, recentStores.recentIds);
  const sourceId = kind === 'receive' ? null : (source?.location_id ?? null);
  const form: LedgerForm = {
    ...values,
    kind,
    callId,
    taskId,
    sourceId,
    destinationId: kind === 'disburse' ? null : selectDestinationId(storeIds, sourceId, values.destinationId),
    recipientName: recipientQuery.data ?? null,
    available: source?.quantity ?? 0,
  };

  function updateValues(changedValues: Partial<LedgerFormValues>): void {
    // An edit would store the draft again, and the sent quantity could then be sent under another id.
    if (sendAction.isPending) return;
    const isNewItem = changedValues.itemId !== undefined;
    const newValues = { ...values, sourceId: isNewItem ? null : sourceId, ...changedValues };
    if (isNewItem || changedValues.sourceId !== undefined) setServerAvailable(null);
    setValues(newValues);
    saveDraft(newValues);
  }

  async function sendCall(call: StockCall): Promise<void> {
    setServerAvailable(null);
    const balance = await sendStockCall(account, call, draftKey);
    playHaptic(balance === null ? 'warning' : 'success');
    setSentCall({ call, balance });
    if (sourceId !== null) recentStores.addRecentId(sourceId);
    if (kind === 'disburse' && taskId === null) recentReasons.addRecentId(values.reason.trim());
  }

  const sendAction = useAction(sendCall, {
    onFailure({ available }) {
      setSentCall(null);
      saveDraft(values);
      if (available === undefined) return false;
      playHaptic('error');
      setServerAvailable(available);
      return true;
    },
  });

  return {
    form,
    errors: findLedgerFormErrors(form),
    item,
    balances,
    recentReasons: recentReasons.recentIds,
    submitCount,
    serverAvailable,
    sentCall,
    isSending: sendAction.isPending,
    updateValues,
    submitForm() {
      setSubmitCount(submitCount + 1);
      const call = sentCall?.call ?? buildStockCall(form);
      if (call !== null) void sendAction.run(call);
    },
    startAnotherItem() {
      setValues({ ...values, itemId: null, sourceId: null, quantityText: '' });
      setCallId(createUuid());
      setSubmitCount(0);
      setSentCall(null);
    },
    async closeForm() {
      if (values.quantityText !== '' && !(await confirmDiscard())) return;
      saveDraft(null);
      navigateBack();
    },
  };
}
