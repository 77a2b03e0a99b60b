import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { NewTaskScreen, type NewTaskScreenProps } from '@/components/screens/tasks/NewTaskScreen';

export default function NewTaskRoute(): ReactElement {
  const { assetId, type, title } = useLocalSearchParams<NewTaskScreenProps>();
  return (
    <PermissionGate permission="manageTasks">
      <NewTaskScreen assetId={assetId} type={type} title={title} />
    </PermissionGate>
  );
}
