import type { ReactElement } from 'react';

import { TasksScreen } from '@/components/screens/tasks/TasksScreen';

export default function ServicesRoute(): ReactElement {
  return <TasksScreen kind="services" />;
}
