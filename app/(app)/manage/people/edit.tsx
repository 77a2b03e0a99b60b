import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { PersonFormScreen } from '@/components/screens/admin/PersonFormScreen';

export default function PersonFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <PermissionGate permission="manageOrganisation">
      <PersonFormScreen id={id} />
    </PermissionGate>
  );
}
