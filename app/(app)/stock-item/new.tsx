import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';

export default function NewStockItemRoute(): ReactElement {
  return (
    <PermissionGate permission="manageStock">
      <StockItemFormScreen itemId={null} />
    </PermissionGate>
  );
}
