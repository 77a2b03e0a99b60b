import { useServices } from '@/context/ServicesContext';
import { MAX_FIX_AGE_MS, NO_POSITION } from '@/domain/position/position-stamp';
import { usePositionFix, type PositionFix } from '@/hooks/position/usePositionFix';
import { trackContinuousFixes } from '@/services/position/track-position';

/** Watches the position while the component is mounted. `getStamp` uses no fix older than 2 minutes. */
export function useWatchedPosition(): PositionFix {
  const { getCurrentTime } = useServices();
  const fix = usePositionFix(trackContinuousFixes);
  // The tracker's expiry timer does not run while the app is suspended.
  const isCurrent = (): boolean =>
    fix.position !== null && getCurrentTime() - fix.position.timestamp <= MAX_FIX_AGE_MS;
  return { ...fix, getStamp: () => (isCurrent() ? fix.getStamp() : NO_POSITION) };
}
