import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LedgerFormScreen } from '@/components/screens/stock/LedgerFormScreen';

export default function TransferStockRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <LedgerFormScreen kind="transfer" itemId={itemId} />;
}
