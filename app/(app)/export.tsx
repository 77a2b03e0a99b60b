import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { ExportScreen } from '@/components/screens/transfer/ExportScreen';

export default function ExportRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <ExportScreen />
    </PermissionGate>
  );
}
