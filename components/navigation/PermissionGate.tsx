import type { ReactElement, ReactNode } from 'react';

import { DeniedScreen } from '@/components/ui/DeniedScreen';
import type { Permission } from '@/domain/has-permission';
import { usePermission } from '@/hooks/useProfile';

type PermissionGateProps = { readonly permission: Permission; readonly children: ReactNode };

/** Replaces a screen that the user's role does not allow, as after a deep link or a change of role. */
export function PermissionGate({ permission, children }: PermissionGateProps): ReactElement {
  return usePermission(permission) ? <>{children}</> : <DeniedScreen />;
}
