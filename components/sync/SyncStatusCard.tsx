import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsOnline, useSyncActivity, useSyncState } from '@/hooks/sync/useSyncStatus';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useFormat } from '@/hooks/useFormat';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormat();
  const getFailureMessage = useFailureMessage();
  const { label, icon, tone } = useSyncSummary();
  const syncState = useSyncState();
  const failureCode = useSyncActivity((activity) => activity.failureCode);
  const isOnline = useIsOnline();
  const lastSyncedAt = syncState?.last_synced_at;

  function getNote(): string | null {
    if (!isOnline) return t('status.offlineNote');
    if (failureCode !== null) return getFailureMessage({ error_code: failureCode });
    return syncState?.is_history_complete === false ? t('status.historyNote') : null;
  }

  const note = getNote();
  return (
    <ListGroup>
      <ListRow
        title={label}
        titleLineCount={3}
        subtitle={lastSyncedAt && t('status.lastSync', { time: formatDateTime(lastSyncedAt) })}
        leading={<IconTile icon={icon} tone={tone} />}
      >
        {note !== null && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </ListRow>
    </ListGroup>
  );
}
