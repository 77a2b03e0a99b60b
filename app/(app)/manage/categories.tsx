import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { CategoriesScreen } from '@/components/screens/admin/CategoriesScreen';

export default function CategoriesRoute(): ReactElement {
  return (
    <PermissionGate permission="manageOrganisation">
      <CategoriesScreen />
    </PermissionGate>
  );
}
