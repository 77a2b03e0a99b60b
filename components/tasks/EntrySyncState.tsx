import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextTone } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { ActivityEntry } from '@/db/tasks/get-task-activity';
import { useSyncActivity } from '@/hooks/sync/useSyncStatus';

type EntryState = 'waiting' | 'uploading' | 'failed' | 'synced';

const STATE_STYLES: Record<EntryState, { icon: IconName; tone: TextTone }> = {
  waiting: { icon: 'cloud-upload-outline', tone: 'secondary' },
  uploading: { icon: 'arrow-up-circle-outline', tone: 'brand' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  synced: { icon: 'checkmark-done', tone: 'secondary' },
};

function getEntryState({ change_state, photos }: ActivityEntry, uploadingPhotoId: string | null): EntryState {
  const uploadStates = photos.map(({ upload_state }) => upload_state);
  if (photos.some(({ id }) => id === uploadingPhotoId)) return 'uploading';
  if (change_state === 'conflict' || change_state === 'rejected' || uploadStates.includes('failed'))
    return 'failed';
  return change_state === 'queued' || uploadStates.includes('pending') ? 'waiting' : 'synced';
}

/** How far one of the user's own entries has got, its photos included. */
export function EntrySyncState({ entry }: { readonly entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation('tasks');
  const state = useSyncActivity(({ uploadingPhotoId }) => getEntryState(entry, uploadingPhotoId));
  const { icon, tone } = STATE_STYLES[state];

  return (
    <View style={styles.state}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {t(`activity.syncStates.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
