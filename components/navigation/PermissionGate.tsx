import type { ReactElement, ReactNode } from 'react';

import { DeniedScreen } from '@/components/ui/DeniedScreen';
import type { Permission } from '@/domain/has-permission';
import { usePermission } from '@/hooks/useProfile';

type PermissionGateProps = { readonly permission: Permission; readonly children: ReactNode };

/** Renders `children` only if the user's role has `permission`. */
export function PermissionGate({ permission, children }: PermissionGateProps): ReactElement {
  return usePermission(permission) ? <>{children}</> : <DeniedScreen />;
}
