import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunScreen } from '@/components/screens/verification/RunScreen';

export default function RunRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunScreen runId={id} />;
}
