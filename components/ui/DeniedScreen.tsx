import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

/** Replaces a screen that the user's role does not allow, as after a deep link or a role change. */
export function DeniedScreen({ title }: { readonly title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={title}>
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
