import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';

/** The error boundary of the signed-in routes. Without one, an error during rendering ends a release build. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <StackScreen navigation="none">
      <ScreenScrollView>
        <ErrorState onRetry={() => void retry()} />
      </ScreenScrollView>
    </StackScreen>
  );
}
