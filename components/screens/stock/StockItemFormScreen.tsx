import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StockItemForm } from '@/components/stock/StockItemForm';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ItemFormValues } from '@/domain/stock/item-form';
import { useDraft } from '@/hooks/useDraft';
import { useRow } from '@/hooks/useRow';

/** Edits the item with `itemId`, or adds one when it is null. */
export function StockItemFormScreen({ itemId }: { readonly itemId: string | null }): ReactElement {
  const { t } = useTranslation('stock');
  const draftKey = `stock-item:${itemId ?? 'new'}`;
  const draft = useDraft<ItemFormValues>(draftKey);
  const itemQuery = useRow('stock_items', itemId);
  const item = itemQuery.data ?? null;

  if (draft.isLoaded && (itemId === null || item !== null)) {
    return <StockItemForm item={item} draft={draft} draftKey={draftKey} />;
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
