import { create } from 'zustand';

export type ToastKind = 'success' | 'info' | 'warning' | 'error';
export type ToastAction = { readonly label: string; readonly onPress: () => void };
export type ToastContent = {
  readonly kind: ToastKind;
  readonly message: string;
  readonly action?: ToastAction;
};

export type ConfirmOptions = {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
};

type FeedbackState = {
  readonly toast: ToastContent | null;
  readonly confirmation: (ConfirmOptions & { resolve(isConfirmed: boolean): void }) | null;
  /** The mounted `FeedbackHost` components in mount order. Only the last one renders. */
  readonly hostIds: readonly string[];
};

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  confirmation: null,
  hostIds: [],
}));

export function setToast(toast: ToastContent | null): void {
  useFeedbackStore.setState({ toast });
}

/** Shows a dialog. Resolves to false when the user cancels or another dialog replaces it. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useFeedbackStore.setState({ confirmation: { ...options, resolve } }));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

export function addFeedbackHost(hostId: string): void {
  useFeedbackStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
}

export function removeFeedbackHost(hostId: string): void {
  useFeedbackStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  if (useFeedbackStore.getState().hostIds.length === 0) {
    setToast(null);
    resolveConfirmation(false);
  }
}
