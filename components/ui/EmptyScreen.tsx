import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

type EmptyScreenProps = EmptyStateProps & { readonly headerTitle?: string };

/** A pushed screen whose only content is an `EmptyState`. */
export function EmptyScreen({ headerTitle, ...emptyStateProps }: EmptyScreenProps): ReactElement {
  return (
    <StackScreen title={headerTitle}>
      <ScreenScrollView>
        <EmptyState tone="neutral" {...emptyStateProps} />
      </ScreenScrollView>
    </StackScreen>
  );
}
