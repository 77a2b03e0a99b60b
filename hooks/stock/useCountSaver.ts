import { useTranslation } from 'react-i18next';

import { getCountDraftKey } from '@/db/stock/count-drafts';
import type { TakeLine } from '@/db/stock/stock-takes';
import { parseQuantity } from '@/domain/stock/quantity';
import { buildCountInsert } from '@/domain/stock/stock-count';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

export type CountSaver = {
  /** Resolves to false when `quantityText` is not a quantity or the count could not be queued. */
  saveCount(line: TakeLine, quantityText: string): Promise<boolean>;
  isSaving: boolean;
};

export function useCountSaver(takeId: string): CountSaver {
  const { t } = useTranslation('stock');
  const { showSuccess } = useToast();
  const { queueChanges, isSaving } = useQueueChanges();

  async function saveCount(line: TakeLine, quantityText: string): Promise<boolean> {
    const { quantity } = parseQuantity(quantityText, { isZeroAllowed: true });
    if (quantity === null) return false;
    const change = buildCountInsert({
      take_id: takeId,
      item_id: line.item_id,
      system_qty: line.quantity,
      counted_qty: quantity,
    });
    const isSaved = await queueChanges({ changes: [change], draftKey: getCountDraftKey(takeId) });
    if (isSaved) showSuccess(t('count.saved', { name: line.name }));
    return isSaved;
  }

  return { saveCount, isSaving };
}
