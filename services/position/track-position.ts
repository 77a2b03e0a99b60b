import { FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '@/domain/position/position-stamp';
import type { LocationService, Position, Unsubscribe } from '@/services/services';

export type PositionState =
  | { status: 'found'; position: Position }
  | { status: 'pending' | 'unavailable' | 'denied' | 'blocked'; position: null };

export type PositionTracker = (
  location: LocationService,
  listener: (state: PositionState) => void,
) => Unsubscribe;

export const PENDING_POSITION: PositionState = { status: 'pending', position: null };
const UNAVAILABLE_POSITION: PositionState = { status: 'unavailable', position: null };

/** Reports one result. The timeout starts once the user has answered the permission prompt. */
export const trackSingleFix: PositionTracker = (location, listener) => {
  let isActive = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    isActive = false;
    clearTimeout(timer);
  }

  function finish(state: PositionState): void {
    if (isActive) listener(state);
    stop();
  }

  async function start(): Promise<void> {
    const status = await location.requestPermission();
    if (status !== 'granted') return finish({ status, position: null });
    if (!isActive) return;
    timer = setTimeout(() => finish(UNAVAILABLE_POSITION), FIX_TIMEOUT_MS);
    finish({ status: 'found', position: await location.getCurrentPosition() });
  }

  start().catch(() => finish(UNAVAILABLE_POSITION));
  return stop;
};

/** Reports every fix, and `unavailable` when the first one is late or the latest one expires. */
export const trackContinuousFixes: PositionTracker = (location, listener) => {
  let isActive = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: Unsubscribe | undefined;

  function report(state: PositionState, expiryMs?: number): void {
    clearTimeout(timer);
    if (!isActive) return;
    if (expiryMs !== undefined) timer = setTimeout(() => report(UNAVAILABLE_POSITION), expiryMs);
    listener(state);
  }

  async function start(): Promise<void> {
    const status = await location.requestPermission();
    if (status !== 'granted') return report({ status, position: null });
    report(PENDING_POSITION, FIX_TIMEOUT_MS);
    stopWatching = await location.watchPosition((position) =>
      report({ status: 'found', position }, MAX_FIX_AGE_MS),
    );
    if (!isActive) stopWatching();
  }

  start().catch(() => report(UNAVAILABLE_POSITION));
  return () => {
    isActive = false;
    clearTimeout(timer);
    stopWatching?.();
  };
};
