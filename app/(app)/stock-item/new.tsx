import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';

export default function NewStockItemRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <PermissionGate permission="manageStock">
      <StockItemFormScreen itemId={null} scannedCode={code} />
    </PermissionGate>
  );
}
