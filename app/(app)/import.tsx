import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { ImportScreen } from '@/components/screens/transfer/ImportScreen';

export default function ImportRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <ImportScreen />
    </PermissionGate>
  );
}
