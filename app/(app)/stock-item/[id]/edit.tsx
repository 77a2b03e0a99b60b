import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';

export default function EditStockItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StockItemFormScreen itemId={id} />;
}
