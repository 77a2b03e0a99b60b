import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { LedgerFormScreen } from '@/components/screens/stock/LedgerFormScreen';

export default function TransferStockRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return (
    <PermissionGate permission="manageStock">
      <LedgerFormScreen kind="transfer" itemId={itemId} />
    </PermissionGate>
  );
}
