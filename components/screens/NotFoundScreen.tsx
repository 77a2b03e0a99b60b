import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="link-outline"
          tone="neutral"
          title={t('states.notFoundTitle')}
          message={t('states.unknownLink')}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
