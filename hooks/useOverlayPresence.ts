import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { MOTION_DURATION_MS } from '@/constants/layout';

type Phase = 'open' | 'closing';

const usePhaseStore = create<Readonly<Record<string, Phase>>>(() => ({}));

function hasClosingOverlay(phases: Readonly<Record<string, Phase>>): boolean {
  return Object.values(phases).includes('closing');
}

function removeOverlay(overlayId: string): void {
  usePhaseStore.setState(
    (phases) => Object.fromEntries(Object.entries(phases).filter(([id]) => id !== overlayId)),
    true,
  );
}

/**
 * Returns whether an overlay's modal is mounted: from opening until the end of its exit animation.
 * iOS ignores a modal that is presented while a sibling is visible, so opening waits for closing overlays.
 */
export function useOverlayPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const overlayId = useId();
  const isMounted = usePhaseStore((phases) => overlayId in phases);
  const isBlocked = usePhaseStore(hasClosingOverlay);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that the phase is set before an overlay that opens in the same commit reads it.
  useLayoutEffect(() => {
    if (!isMounted) return undefined;
    usePhaseStore.setState({ [overlayId]: isOpen ? 'open' : 'closing' });
    if (isOpen) return undefined;
    const timer = setTimeout(() => {
      removeOverlay(overlayId);
      notifyClosed();
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted, overlayId]);

  useEffect(() => {
    if (isOpen && !hasClosingOverlay(usePhaseStore.getState()))
      usePhaseStore.setState({ [overlayId]: 'open' });
  }, [isOpen, isBlocked, overlayId]);

  useEffect(() => () => removeOverlay(overlayId), [overlayId]);

  return isMounted;
}
