import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LedgerFormScreen } from '@/components/screens/stock/LedgerFormScreen';

export default function DisburseRoute(): ReactElement {
  const { itemId, taskId } = useLocalSearchParams<{ itemId?: string; taskId?: string }>();
  return <LedgerFormScreen kind="disburse" itemId={itemId} taskId={taskId} />;
}
