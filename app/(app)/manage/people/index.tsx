import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { PeopleScreen } from '@/components/screens/admin/PeopleScreen';

export default function PeopleRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <PeopleScreen />
    </PermissionGate>
  );
}
