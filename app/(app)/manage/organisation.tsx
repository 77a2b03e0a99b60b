import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { OrganisationScreen } from '@/components/screens/admin/OrganisationScreen';

export default function OrganisationRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <OrganisationScreen />
    </PermissionGate>
  );
}
