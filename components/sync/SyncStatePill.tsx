import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useRecordSyncState } from '@/hooks/sync/useRecordSyncState';

/** "Waiting to sync" or "Needs attention" for any record; nothing once it is synced. */
export function SyncStatePill({ recordId }: { readonly recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = useRecordSyncState(recordId);

  if (state === null) return null;
  if (state === 'attention')
    return <Pill tone="danger" icon="alert-circle" label={t('states.needsAttention')} />;
  return <Pill icon="cloud-upload-outline" label={t('states.waitingToSync')} />;
}
