import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { NO_ITEM_FILTER } from '@/db/stock/stock-items';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useStockItems } from '@/hooks/stock/useStockItems';

type ItemPickerSheetProps = {
  readonly isOpen: boolean;
  readonly onSelect: (itemId: string) => void;
  readonly onClose: () => void;
};

export function ItemPickerSheet({ isOpen, onSelect, onClose }: ItemPickerSheetProps): ReactElement {
  const { t } = useTranslation('stock');
  const getQuantityText = useQuantityText();
  const [searchText, setSearchText] = useState('');
  const query = useStockItems({ ...NO_ITEM_FILTER, searchText }, isOpen);
  const options = query.data?.map(({ id, name, code, quantity, unit }) => ({
    id,
    code,
    title: name,
    subtitle: t('item.inAllStores', { quantity: getQuantityText(quantity, unit) }),
    icon: 'cube-outline' as const,
  }));

  return (
    <PickerSheet
      isOpen={isOpen}
      title={t('item.choose')}
      options={options}
      searchPlaceholder={t('list.search')}
      emptyMessage={t('list.emptyTitle')}
      onSearch={setSearchText}
      onSelect={({ id }) => onSelect(id)}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      onRetry={query.isError ? () => void query.refetch() : undefined}
      onClose={onClose}
    />
  );
}
