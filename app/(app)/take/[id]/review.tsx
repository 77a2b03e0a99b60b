import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StockTakeScreen } from '@/components/screens/stock/StockTakeScreen';

export default function StockTakeReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StockTakeScreen takeId={id} isReview />;
}
