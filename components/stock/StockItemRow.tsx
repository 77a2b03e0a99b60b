import type { ReactElement } from 'react';

import { QuantityLabel } from '@/components/stock/QuantityLabel';
import { StockLevelPill } from '@/components/stock/StockLevelPill';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { StockItemSummary } from '@/db/stock/stock-items';
import { getStockLevel } from '@/domain/stock/stock-level';

type StockItemRowProps = {
  readonly item: StockItemSummary;
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

const TILE_TONES = { in_stock: 'brand', low: 'warning', out: 'danger' } as const;

export function StockItemRow({ item, isSelected, onPress }: StockItemRowProps): ReactElement {
  const level = getStockLevel(item.quantity, item.reorder_level);
  return (
    <ListRow
      title={item.name}
      code={item.code}
      leading={<IconTile icon="cube-outline" tone={TILE_TONES[level]} />}
      badge={level !== 'in_stock' && <StockLevelPill level={level} />}
      trailing={<QuantityLabel quantity={item.quantity} unit={item.unit} />}
      isSelected={isSelected}
      onPress={onPress}
    >
      <SyncStatePill recordId={item.id} />
    </ListRow>
  );
}
