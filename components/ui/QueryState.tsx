import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/Skeleton';

type QueryStateProps<Data> = {
  /** A TanStack query. Null `data` means that the record does not exist. */
  readonly query: { readonly data: Data | null | undefined; readonly isError: boolean; refetch(): unknown };
  readonly skeleton?: ReactNode;
  readonly notFoundTitle?: string;
  /** Set inside a scroll view or a sheet, which already provides the margins. */
  readonly isInline?: boolean;
  readonly children: (data: Data) => ReactNode;
};

export function QueryState<Data>({
  query,
  skeleton,
  notFoundTitle,
  isInline = false,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined && query.data !== null) return <>{children(query.data)}</>;

  function renderFallback(): ReactNode {
    if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
    if (query.data === undefined) return skeleton ?? <SkeletonList />;
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={notFoundTitle ?? t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
      />
    );
  }

  return isInline ? <>{renderFallback()}</> : <ScreenScrollView>{renderFallback()}</ScreenScrollView>;
}
