import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { findRows } from '@/db/rows';
import type { StockItem } from '@/domain/rows';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';

export type TakeDecision = {
  approval: Action<[]>;
  rejection: Action<[reason: string]>;
  /** The items that made the server refuse the last approval. */
  recountItems: StockItem[];
};

/** A supervisor's online calls on a submitted take. Both are safe to repeat after a lost response. */
export function useTakeDecision(takeId: string): TakeDecision {
  const { t } = useTranslation('stock');
  const { api, sync } = useAccount();
  const { showSuccess, showWarning } = useToast();
  const [recountItemIds, setRecountItemIds] = useState<readonly string[]>([]);
  const recountQuery = useDatabaseQuery(['recountItems', recountItemIds], (reader) =>
    findRows(reader, 'stock_items', { id: recountItemIds }),
  );
  const params = { path: { id: takeId } };

  async function approveTake(): Promise<void> {
    await api.POST('/stock-takes/{id}/approve', { params }).finally(sync.requestSync);
    setRecountItemIds([]);
    showSuccess(t('review.approved'));
  }

  async function rejectTake(reason: string): Promise<void> {
    await api.POST('/stock-takes/{id}/reject', { params, body: { reason } }).finally(sync.requestSync);
    setRecountItemIds([]);
    showSuccess(t('review.rejected'));
  }

  const approval = useAction(approveTake, {
    onFailure({ item_ids }) {
      if (item_ids === undefined) return false;
      setRecountItemIds(item_ids);
      showWarning(t('review.notApproved'));
      return true;
    },
  });
  return { approval, rejection: useAction(rejectTake), recountItems: recountQuery.data ?? [] };
}
