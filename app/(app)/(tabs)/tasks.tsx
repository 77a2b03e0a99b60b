import type { ReactElement } from 'react';

import { TasksScreen } from '@/components/screens/tasks/TasksScreen';

export default function TasksRoute(): ReactElement {
  return <TasksScreen kind="tasks" />;
}
