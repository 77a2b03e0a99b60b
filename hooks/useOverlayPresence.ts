import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { MOTION_DURATION_MS } from '@/constants/layout';

/** The time that iOS gets to dismiss an unmounted modal. `Modal` reports no dismissal after it is unmounted. */
export const NATIVE_DISMISSAL_MS = 80;

/** `closing` is the exit animation. While `dismissing`, the modal is unmounted but may still be presented. */
type Phase = 'open' | 'closing' | 'dismissing';

const usePhaseStore = create<Readonly<Record<string, Phase>>>(() => ({}));

function hasClosingOverlay(phases: Readonly<Record<string, Phase>>): boolean {
  return Object.values(phases).some((phase) => phase !== 'open');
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
 * `onClosed` waits for the native dismissal, which would otherwise dismiss a system picker instead of the modal.
 */
export function useOverlayPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const overlayId = useId();
  const phase = usePhaseStore((phases) => phases[overlayId]);
  const isRegistered = phase !== undefined;
  const isBlocked = usePhaseStore(hasClosingOverlay);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that the phase is set before an overlay that opens in the same commit reads it.
  useLayoutEffect(() => {
    if (!isRegistered) return undefined;
    usePhaseStore.setState({ [overlayId]: isOpen ? 'open' : 'closing' });
    if (isOpen) return undefined;
    let timer = setTimeout(() => {
      usePhaseStore.setState({ [overlayId]: 'dismissing' });
      timer = setTimeout(() => {
        removeOverlay(overlayId);
        notifyClosed();
      }, NATIVE_DISMISSAL_MS);
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isRegistered, overlayId]);

  useEffect(() => {
    if (isOpen && !hasClosingOverlay(usePhaseStore.getState()))
      usePhaseStore.setState({ [overlayId]: 'open' });
  }, [isOpen, isBlocked, overlayId]);

  useEffect(() => () => removeOverlay(overlayId), [overlayId]);

  return isRegistered && phase !== 'dismissing';
}

/** Whether any sheet or dialog is on screen. */
export function useHasOverlay(): boolean {
  return usePhaseStore((phases) => Object.keys(phases).length > 0);
}
