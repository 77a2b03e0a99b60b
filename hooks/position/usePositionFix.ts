import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { toPositionStamp, type PositionStamp } from '@/domain/position/position-stamp';
import {
  PENDING_POSITION,
  trackSingleFix,
  type PositionState,
  type PositionTracker,
} from '@/services/position/track-position';

export type PositionFix = PositionState & {
  /** The fields to save. They are null unless `status` is `found`, so saving never waits. */
  getStamp(): PositionStamp;
  retry(): void;
};

/** Looks for one fix, for at most 10 s from when the component mounts. */
export function usePositionFix(trackPosition: PositionTracker = trackSingleFix): PositionFix {
  const { location, appState } = useServices();
  const [state, setState] = useState(PENDING_POSITION);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => trackPosition(location, setState), [trackPosition, location, attemptCount]);

  const retry = useCallback(() => {
    setState(PENDING_POSITION);
    setAttemptCount((count) => count + 1);
  }, []);

  // The user may come back from the system settings with access granted.
  const isBlocked = state.status === 'blocked';
  useEffect(() => {
    if (!isBlocked) return;
    return appState.subscribeToForeground((isInForeground) => {
      if (isInForeground) retry();
    });
  }, [appState, isBlocked, retry]);

  return { ...state, getStamp: () => toPositionStamp(state.position), retry };
}
