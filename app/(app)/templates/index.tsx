import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { TemplatesScreen } from '@/components/screens/templates/TemplatesScreen';

export default function TemplatesRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <TemplatesScreen />
    </PermissionGate>
  );
}
