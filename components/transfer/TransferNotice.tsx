import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

/** Says why a transfer cannot start, or why the last one failed. */
export function TransferNotice({
  errorMessage = null,
}: {
  readonly errorMessage?: string | null;
}): ReactElement | null {
  const { t } = useTranslation('transfer');
  const isOnline = useIsOnline();
  if (errorMessage !== null) return <Banner tone="danger" message={errorMessage} />;
  return isOnline ? null : <Banner tone="warning" icon="cloud-offline-outline" message={t('offline')} />;
}
