import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { findNextUncountedLine, findTakeLine, type TakeLine } from '@/db/stock/stock-takes';
import { useCountSaver } from '@/hooks/stock/useCountSaver';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Draft } from '@/hooks/useDraft';
import { requestConfirmation } from '@/store/feedback-store';

/** The item that is being counted, and what has been typed for it. */
export type CountEntry = { itemId: string; quantityText: string; isScanned: boolean };

export type CountEntryState = {
  entry: CountEntry | null;
  line: TakeLine | null;
  isSubmitted: boolean;
  isSaving: boolean;
  setQuantityText(text: string): void;
  /** Resolves to false when the user keeps a typed count that is not saved. */
  confirmLeavingEntry(): Promise<boolean>;
  /** Null closes the entry. Neither asks first. */
  selectItem(itemId: string | null, isScanned?: boolean): void;
  /** Resolves to whether the count was saved. An item picked from the list is followed by the next uncounted one. */
  saveEntry(): Promise<boolean>;
};

export function useCountEntry(takeId: string, draft: Draft<CountEntry>): CountEntryState {
  const { t } = useTranslation(['stock', 'common']);
  const { database } = useAccount();
  const { saveCount, isSaving } = useCountSaver(takeId);
  const [entry, setEntry] = useState(draft.initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const itemId = entry?.itemId ?? null;
  const lineQuery = useDatabaseQuery(
    ['takeLine', takeId, itemId],
    async (reader) => (itemId === null ? null : findTakeLine(reader, takeId, itemId)),
    { keepsPreviousData: true },
  );
  const line = lineQuery.data ?? null;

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

  async function saveEntry(): Promise<boolean> {
    setIsSubmitted(true);
    // `line` is the previous item's until the query for `entry.itemId` resolves.
    if (line === null || line.item_id !== entry?.itemId) return false;
    if (!(await saveCount(line, entry.quantityText))) return false;

    const nextLine = entry.isScanned
      ? null
      : await database.read((reader) => findNextUncountedLine(reader, takeId, line.name));
    selectItem(nextLine?.item_id ?? null);
    return true;
  }

  return {
    entry,
    line,
    isSubmitted,
    isSaving,
    setQuantityText: (quantityText) => updateEntry(entry && { ...entry, quantityText }),
    confirmLeavingEntry,
    selectItem,
    saveEntry,
  };
}
