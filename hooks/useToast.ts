import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { setToast, type ToastAction, type ToastKind } from '@/store/feedback-store';

type ShowToast = (message: string, action?: ToastAction) => void;

export type Toaster = Record<'showSuccess' | 'showInfo' | 'showWarning' | 'showError', ShowToast>;

/** Each function shows a toast, plays its haptic and announces `message` to screen readers. */
export function useToast(): Toaster {
  const { playHaptic } = useServices();

  return useMemo(() => {
    function createShowToast(kind: ToastKind): ShowToast {
      return (message, action) => {
        setToast({ kind, message, action });
        playHaptic(kind === 'info' ? 'selection' : kind);
        AccessibilityInfo.announceForAccessibility(message);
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
