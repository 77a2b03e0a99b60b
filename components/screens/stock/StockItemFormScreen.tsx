import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StockDeniedScreen } from '@/components/stock/StockDeniedScreen';
import { StockItemForm, type ItemFormDraft } from '@/components/stock/StockItemForm';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDraft } from '@/hooks/useDraft';
import { useLanguage } from '@/hooks/useLanguage';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

/** Edits the item with `itemId`, or adds one when it is null. */
export function StockItemFormScreen({ itemId }: { readonly itemId: string | null }): ReactElement {
  const { t } = useTranslation('stock');
  const language = useLanguage();
  const canManage = usePermission('manageStock');
  const draftKey = `stock-item:${itemId ?? 'new'}`;
  const draft = useDraft<ItemFormDraft>(draftKey);
  const itemQuery = useRow('stock_items', itemId);
  const baseItem = itemQuery.data ?? null;

  if (!canManage) return <StockDeniedScreen />;
  if (itemId !== null && baseItem === null) {
    return (
      <StackScreen navigation="close">
        <QueryState query={itemQuery} notFoundTitle={t('item.notFound')}>
          {() => null}
        </QueryState>
      </StackScreen>
    );
  }
  if (!draft.isLoaded) return <StackScreen navigation="close">{null}</StackScreen>;

  const values = {
    code: baseItem?.code ?? '',
    name: baseItem?.name ?? '',
    unit: baseItem?.unit ?? t('itemForm.units.each'),
    reorderLevelText: baseItem?.reorder_level
      ? baseItem.reorder_level.toLocaleString(language, { useGrouping: false })
      : '',
  };
  return (
    <StockItemForm
      initialDraft={draft.initialValue ?? { baseItem, values }}
      draftKey={draftKey}
      saveDraft={draft.saveDraft}
    />
  );
}
