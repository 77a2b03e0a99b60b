import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunFormScreen } from '@/components/screens/verification/RunFormScreen';

export default function EditRunRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunFormScreen runId={id} />;
}
