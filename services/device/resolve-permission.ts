import type { PermissionStatus } from '@/services/services';

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/**
 * Calls `requestPermission` only when it can show a prompt. On Android a needless request pauses the activity,
 * which the app would see as a return to the foreground.
 */
export async function resolvePermission(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): Promise<PermissionStatus> {
  const current = await getPermission();
  const { granted, canAskAgain } =
    current.granted || !current.canAskAgain ? current : await requestPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
