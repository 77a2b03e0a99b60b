import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';

export default function EditStockItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGate permission="manageStock">
      <StockItemFormScreen itemId={id} />
    </PermissionGate>
  );
}
