import { useEffect, useId, type ReactElement } from 'react';

import { PhotoProgress } from '@/components/photos/PhotoProgress';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Toast, type ToastPosition } from '@/components/ui/Toast';
import { addFeedbackHost, removeFeedbackHost, useFeedbackStore } from '@/store/feedback-store';

type FeedbackHostProps = { readonly toastPosition?: ToastPosition };

/**
 * Renders the current toast, dialog and photo progress. A native modal covers everything outside it, so the root
 * and each sheet mount a host, and the most recent one renders.
 */
export function FeedbackHost({ toastPosition = 'bottom' }: FeedbackHostProps): ReactElement | null {
  const hostId = useId();
  const isActive = useFeedbackStore((state) => state.hostIds.at(-1) === hostId);
  const toast = useFeedbackStore((state) => state.toast);

  useEffect(() => {
    addFeedbackHost(hostId);
    return () => removeFeedbackHost(hostId);
  }, [hostId]);

  if (!isActive) return null;
  return (
    <>
      <PhotoProgress />
      {toast && <Toast toast={toast} position={toastPosition} />}
      <ConfirmDialog />
    </>
  );
}
