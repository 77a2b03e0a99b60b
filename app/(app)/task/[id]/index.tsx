import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TaskDetailScreen } from '@/components/screens/tasks/TaskDetailScreen';

export default function TaskDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetailScreen key={id} taskId={id} />;
}
