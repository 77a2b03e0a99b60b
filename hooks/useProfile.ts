import { useAccount } from '@/context/AccountContext';
import { hasPermission, type Permission } from '@/domain/has-permission';
import type { UserProfile } from '@/domain/rows';
import { useRow } from '@/hooks/useRow';

/** The signed-in user: the pulled profile, or the session's until that is read. */
export function useProfile(): UserProfile {
  const account = useAccount();
  return useRow('user_profiles', account.userId).data ?? account.api.getSession().profile;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile().role, permission);
}
