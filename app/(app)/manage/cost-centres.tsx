import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { CostCentresScreen } from '@/components/screens/admin/CostCentresScreen';

export default function CostCentresRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <CostCentresScreen />
    </PermissionGate>
  );
}
