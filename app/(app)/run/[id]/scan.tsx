import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunScanScreen } from '@/components/screens/verification/RunScanScreen';

export default function RunScanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunScanScreen runId={id} />;
}
