import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StockItemForm } from '@/components/stock/StockItemForm';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ItemFormValues } from '@/domain/stock/item-form';
import { useDraft } from '@/hooks/useDraft';
import { useRow } from '@/hooks/useRow';

type StockItemFormScreenProps = { readonly itemId: string | null; readonly scannedCode?: string };

/** Edits the item with `itemId`, or adds one when it is null. */
export function StockItemFormScreen({ itemId, scannedCode }: StockItemFormScreenProps): ReactElement {
  const { t } = useTranslation('stock');
  const draftKey = `stock-item:${itemId ?? scannedCode ?? 'new'}`;
  const draft = useDraft<ItemFormValues>(draftKey);
  const itemQuery = useRow('stock_items', itemId);
  const item = itemQuery.data ?? null;

  if (draft.isLoaded && (itemId === null || item !== null)) {
    return <StockItemForm item={item} scannedCode={scannedCode} draft={draft} draftKey={draftKey} />;
  }
  return (
    <StackScreen navigation="close">
      {itemId !== null && (
        <QueryState query={itemQuery} notFoundTitle={t('item.notFound')}>
          {() => null}
        </QueryState>
      )}
    </StackScreen>
  );
}
