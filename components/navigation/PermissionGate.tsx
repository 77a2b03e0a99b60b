import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Permission } from '@/domain/has-permission';
import { usePermission } from '@/hooks/useProfile';

type PermissionGateProps = { readonly permission: Permission; readonly children: ReactNode };

/** Replaces a screen that the user's role does not allow, as after a deep link or a change of role. */
export function PermissionGate({ permission, children }: PermissionGateProps): ReactElement {
  const { t } = useTranslation();
  if (usePermission(permission)) return <>{children}</>;
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('states.deniedTitle')}
          message={t('states.deniedMessage')}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
