import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { TemplateScreen } from '@/components/screens/templates/TemplateScreen';

export default function TemplateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGate permission="manageOrganisation">
      <TemplateScreen key={id} categoryId={id} />
    </PermissionGate>
  );
}
