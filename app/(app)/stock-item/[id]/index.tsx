import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StockItemScreen } from '@/components/screens/stock/StockItemScreen';

export default function StockItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StockItemScreen itemId={id} />;
}
