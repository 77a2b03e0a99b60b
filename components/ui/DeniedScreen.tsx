import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from '@/components/ui/EmptyScreen';

/** Replaces a screen that the user's role does not allow, as after a deep link or a role change. */
export function DeniedScreen({ title }: { readonly title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyScreen
      headerTitle={title}
      icon="lock-closed-outline"
      title={t('states.deniedTitle')}
      message={t('states.deniedMessage')}
    />
  );
}
