import type { ReactElement } from 'react';

import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';

export default function NewStockItemRoute(): ReactElement {
  return <StockItemFormScreen itemId={null} />;
}
