import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { InviteScreen } from '@/components/screens/admin/InviteScreen';

export default function InviteRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  return (
    <PermissionGate permission="manageOrganisation">
      <InviteScreen personId={personId} />
    </PermissionGate>
  );
}
