import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunSummaryScreen } from '@/components/screens/verification/RunSummaryScreen';

export default function RunSummaryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunSummaryScreen runId={id} />;
}
