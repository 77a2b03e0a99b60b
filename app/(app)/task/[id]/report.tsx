import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ServiceReportScreen } from '@/components/screens/tasks/ServiceReportScreen';

export default function ServiceReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceReportScreen key={id} taskId={id} />;
}
