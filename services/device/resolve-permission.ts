import type { PermissionStatus } from '@/services/services';

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

const calledRequestFunctions = new WeakSet<ReadPermission>();

/**
 * Avoids a needless `requestPermission`: on Android it pauses the activity, which the app sees as a return to the
 * foreground. A blocked permission is still requested once per launch, because Expo on Android also records a
 * dismissed prompt as blocked, and only a request corrects that.
 */
export async function resolvePermission(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): Promise<PermissionStatus> {
  const current = await getPermission();
  if (current.granted) return 'granted';
  if (!current.canAskAgain && calledRequestFunctions.has(requestPermission)) return 'blocked';

  calledRequestFunctions.add(requestPermission);
  const { granted, canAskAgain } = await requestPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
