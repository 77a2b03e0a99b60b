import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { LocationsScreen } from '@/components/screens/admin/LocationsScreen';

export default function LocationsRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <LocationsScreen />
    </PermissionGate>
  );
}
