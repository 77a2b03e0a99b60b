/** A code counts as a new scan once the camera has not seen it for this long. */
export const REPEAT_INTERVAL_MS = 1500;

/**
 * Returns a function that tells whether a camera frame's `code` is a new scan. A label that stays in view is reported
 * once, also when the camera alternates between it and a second label.
 */
export function createRepeatFilter(): (code: string, currentTime: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (code, currentTime) => {
    for (const [seenCode, seenTime] of lastSeenTimes) {
      if (Math.abs(currentTime - seenTime) >= REPEAT_INTERVAL_MS) lastSeenTimes.delete(seenCode);
    }
    const isNewScan = !lastSeenTimes.has(code);
    lastSeenTimes.set(code, currentTime);
    return isNewScan;
  };
}
