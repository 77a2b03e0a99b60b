import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { MergeScreen } from '@/components/screens/admin/MergeScreen';

export default function ArchiveRoute(): ReactElement {
  const { table, id } = useLocalSearchParams<{ table?: string; id?: string }>();
  return (
    <PermissionGate permission="manageOrganisation">
      <MergeScreen table={table} id={id} mode="archive" />
    </PermissionGate>
  );
}
