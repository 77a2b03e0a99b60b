import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import {
  LocationFormScreen,
  type LocationFormScreenProps,
} from '@/components/screens/admin/LocationFormScreen';

export default function LocationFormRoute(): ReactElement {
  const { id, parentId } = useLocalSearchParams<LocationFormScreenProps>();
  return (
    <PermissionGate permission="manageOrganisation">
      <LocationFormScreen id={id} parentId={parentId} />
    </PermissionGate>
  );
}
