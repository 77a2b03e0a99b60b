import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

type ErrorStateProps = { readonly title?: string; readonly message?: string; readonly onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ label: t('actions.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
