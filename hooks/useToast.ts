import { useMemo } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { setToast, type ToastAction, type ToastKind } from '@/store/feedback-store';

type ShowToast = (message: string, action?: ToastAction) => void;

export type Toaster = Record<'showSuccess' | 'showInfo' | 'showWarning' | 'showError', ShowToast>;

/** A toast often comes with a change of screen, and VoiceOver drops an announcement that is not queued. */
function announceAfterCurrentSpeech(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Each function shows a toast, plays its haptic and announces `message` to screen readers. */
export function useToast(): Toaster {
  const { playHaptic } = useServices();

  return useMemo(() => {
    function createShowToast(kind: ToastKind): ShowToast {
      return (message, action) => {
        setToast({ kind, message, action });
        playHaptic(kind === 'info' ? 'selection' : kind);
        announceAfterCurrentSpeech(message);
      };
    }

    return {
      showSuccess: createShowToast('success'),
      showInfo: createShowToast('info'),
      showWarning: createShowToast('warning'),
      showError: createShowToast('error'),
    };
  }, [playHaptic]);
}
