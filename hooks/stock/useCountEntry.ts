import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { getCountDraftKey } from '@/db/stock/count-drafts';
import { findNextUncountedLine, findTakeLine, type TakeLine } from '@/db/stock/stock-takes';
import { parseQuantity, type QuantityError } from '@/domain/stock/quantity';
import { buildCountInsert } from '@/domain/stock/stock-count';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Draft } from '@/hooks/useDraft';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

/** The item that is being counted, and what has been typed for it. */
export type CountEntry = { itemId: string; quantityText: string; isScanned: boolean };

export type CountEntryState = {
  entry: CountEntry | null;
  line: TakeLine | null;
  quantityError: QuantityError | null;
  isSaving: boolean;
  setQuantityText(text: string): void;
  /** Resolves to false when the user keeps a typed count that is not saved. */
  confirmLeavingEntry(): Promise<boolean>;
  /** Null closes the entry. Neither asks first. */
  selectItem(itemId: string | null, isScanned?: boolean): void;
  /** Resolves to whether the count was saved. An item picked from the list is followed by the next uncounted one. */
  saveCount(): Promise<boolean>;
};

export function useCountEntry(takeId: string, draft: Draft<CountEntry>): CountEntryState {
  const { t } = useTranslation(['stock', 'common']);
  const { database } = useAccount();
  const { showSuccess } = useToast();
  const { queueChanges, isSaving } = useQueueChanges();
  const [entry, setEntry] = useState(draft.initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const itemId = entry?.itemId ?? null;
  const lineQuery = useDatabaseQuery(
    ['takeLine', takeId, itemId],
    async (reader) => (itemId === null ? null : findTakeLine(reader, takeId, itemId)),
    { keepsPreviousData: true },
  );
  const line = lineQuery.data ?? null;
  const { quantity, error } = parseQuantity(entry?.quantityText ?? '', { isZeroAllowed: true });

  function updateEntry(newEntry: CountEntry | null): void {
    setEntry(newEntry);
    setIsSubmitted(false);
    draft.saveDraft(newEntry?.quantityText ? newEntry : null);
  }

  function selectItem(newItemId: string | null, isScanned = false): void {
    updateEntry(newItemId === null ? null : { itemId: newItemId, quantityText: '', isScanned });
  }

  async function confirmLeavingEntry(): Promise<boolean> {
    if (!entry?.quantityText) return true;
    return requestConfirmation({
      title: t('count.unsavedTitle'),
      message: t('count.unsavedMessage', { name: line?.name }),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:actions.keepEditing'),
      isDestructive: true,
    });
  }

  async function saveCount(): Promise<boolean> {
    setIsSubmitted(true);
    if (line === null || line.item_id !== entry?.itemId || quantity === null) return false;
    const count = {
      take_id: takeId,
      item_id: line.item_id,
      system_qty: line.quantity,
      counted_qty: quantity,
    };
    const action = { changes: [buildCountInsert(count)], draftKey: getCountDraftKey(takeId) };
    if (!(await queueChanges(action))) return false;

    showSuccess(t('count.saved', { name: line.name }));
    const nextLine = entry.isScanned
      ? null
      : await database.read((reader) => findNextUncountedLine(reader, takeId, line.name));
    selectItem(nextLine?.item_id ?? null);
    return true;
  }

  return {
    entry,
    line,
    quantityError: error === 'empty' && !isSubmitted ? null : error,
    isSaving,
    setQuantityText: (quantityText) => updateEntry(entry && { ...entry, quantityText }),
    confirmLeavingEntry,
    selectItem,
    saveCount,
  };
}
