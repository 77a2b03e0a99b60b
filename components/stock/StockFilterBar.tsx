import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { ItemScanSheet } from '@/components/stock/ItemScanSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import type { StockItemFilter } from '@/db/stock/stock-items';
import { useStockItemCount } from '@/hooks/stock/useStockItems';
import { useRow } from '@/hooks/useRow';

type StockFilterBarProps = {
  readonly filter: StockItemFilter;
  readonly onChange: (filter: StockItemFilter) => void;
  readonly onScan: (itemId: string) => void;
};

export function StockFilterBar({ filter, onChange, onScan }: StockFilterBarProps): ReactElement {
  const { t } = useTranslation('stock');
  const { storeId, isLowOnly } = filter;
  const [openSheet, setOpenSheet] = useState<'scan' | 'store' | null>(null);
  const store = useRow('locations', storeId).data;
  const lowCount = useStockItemCount({ searchText: '', storeId, isLowOnly: true });

  return (
    <>
      <SearchField
        value={filter.searchText}
        placeholder={t('list.search')}
        action={{ icon: 'barcode-outline', label: t('scan.title'), onPress: () => setOpenSheet('scan') }}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipRow isScrollable>
        <Chip
          label={store?.name ?? t('list.allStores')}
          trailingIcon="chevron-down"
          isSelected={storeId !== null}
          onPress={() => setOpenSheet('store')}
        />
        <Chip
          role="checkbox"
          icon="trending-down"
          label={lowCount ? t('list.lowStockWithCount', { total: lowCount }) : t('list.lowStock')}
          isSelected={isLowOnly}
          onPress={() => onChange({ ...filter, isLowOnly: !isLowOnly })}
        />
      </ChipRow>
      <ItemScanSheet isOpen={openSheet === 'scan'} onSelect={onScan} onClose={() => setOpenSheet(null)} />
      <LocationPickerSheet
        isOpen={openSheet === 'store'}
        title={t('ledger.store')}
        isStoresOnly
        isAddHidden
        selectedIds={storeId === null ? [] : [storeId]}
        onSelect={(id) => onChange({ ...filter, storeId: id })}
        onClear={() => onChange({ ...filter, storeId: null })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
