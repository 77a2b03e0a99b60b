import { i18n } from '@/locales/i18n';
import { requestConfirmation } from '@/store/feedback-store';

/** Resolves to whether the user gives up what they entered. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('actions.keepEditing'),
    isDestructive: true,
  });
}
