import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { ManagedPersonScreen } from '@/components/screens/admin/ManagedPersonScreen';

export default function ManagedPersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGate permission="manageOrganisation">
      <ManagedPersonScreen id={id} />
    </PermissionGate>
  );
}
