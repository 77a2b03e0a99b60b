import type { Role } from '@/domain/rows';

const SUPERVISOR: readonly Role[] = ['supervisor'];

/** Actions that are not listed here are open to every role. */
const ROLES_BY_PERMISSION = {
  manageStock: ['controller', 'supervisor'],
  approveTakes: SUPERVISOR,
  manageTasks: SUPERVISOR,
  manageRuns: SUPERVISOR,
  /** Delete, restore and dispose. */
  retireAssets: SUPERVISOR,
  manageOrganisation: SUPERVISOR,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}
