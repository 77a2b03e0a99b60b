import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from '@/components/ui/EmptyScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyScreen icon="link-outline" title={t('states.notFoundTitle')} message={t('states.unknownLink')} />
  );
}
