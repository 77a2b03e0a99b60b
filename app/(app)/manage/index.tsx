import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { ManageScreen } from '@/components/screens/admin/ManageScreen';

export default function ManageRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <ManageScreen />
    </PermissionGate>
  );
}
