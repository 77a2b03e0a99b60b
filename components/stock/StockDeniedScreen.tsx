import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

/** What an officer sees after following a link to a controller's form. */
export function StockDeniedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('states.deniedTitle')}
          message={t('states.deniedMessage')}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
