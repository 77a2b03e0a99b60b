import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { EditTaskScreen } from '@/components/screens/tasks/EditTaskScreen';

export default function EditTaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGate permission="manageTasks">
      <EditTaskScreen key={id} taskId={id} />
    </PermissionGate>
  );
}
