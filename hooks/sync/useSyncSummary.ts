import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { useIsOnline, useSyncActivity, useSyncState, useUnsyncedCounts } from '@/hooks/sync/useSyncStatus';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';

export type SyncSummary = { label: string; icon: IconName; tone: Tone };

/** The most important fact about sync, in one line. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useFormat();
  const { unsynced_count, attention_count } = useUnsyncedCounts();
  const lastSyncedAt = useSyncState()?.last_synced_at ?? null;
  const hasFailed = useSyncActivity(({ failureCode }) => failureCode !== null);
  const isOnline = useIsOnline();
  // Renders again as the relative time ages.
  useCurrentTime();

  if (attention_count > 0) {
    return {
      label: t('status.attention', { count: attention_count }),
      icon: 'alert-circle',
      tone: 'warning',
    };
  }
  if (!isOnline) {
    const label =
      unsynced_count > 0 ? t('status.offlineWithChanges', { count: unsynced_count }) : t('status.offline');
    return { label, icon: 'cloud-offline', tone: 'neutral' };
  }
  if (hasFailed) return { label: t('status.failed'), icon: 'warning', tone: 'danger' };
  if (unsynced_count > 0) {
    return { label: t('status.sending', { count: unsynced_count }), icon: 'cloud-upload', tone: 'info' };
  }
  if (lastSyncedAt === null) return { label: t('status.syncing'), icon: 'cloud-download', tone: 'info' };
  return {
    label: t('status.synced', { time: formatRelativeTime(lastSyncedAt) }),
    icon: 'cloud-done',
    tone: 'success',
  };
}
