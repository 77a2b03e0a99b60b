import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { EntrySyncState } from '@/components/tasks/EntrySyncState';
import { TASK_STATUS_STYLES } from '@/components/tasks/task-status-styles';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import type { ActivityEntry } from '@/db/tasks/get-task-activity';
import { useFormat } from '@/hooks/useFormat';

type ActivityItemProps = { readonly entry: ActivityEntry; readonly isLast: boolean };

export function ActivityItem({ entry, isLast }: ActivityItemProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { userId } = useAccount();
  const { formatDateTime } = useFormat();
  const name = entry.author_name ?? t('someone');
  const itemProps = {
    subtitle: formatDateTime(entry.at),
    subtitleAccessory: entry.by_user_id === userId && <EntrySyncState entry={entry} />,
    isLast,
  };

  if (entry.kind === 'assignment') {
    const title = t('activity.assigned', { name, assignee: entry.assignee_name ?? t('someone') });
    return <TimelineItem icon="person" tone="neutral" title={title} {...itemProps} />;
  }
  if (entry.kind === 'status' && entry.status !== null) {
    const title = t(`activity.status.${entry.status}`, { name });
    return <TimelineItem {...TASK_STATUS_STYLES[entry.status]} title={title} {...itemProps} />;
  }
  return (
    <TimelineItem
      icon={entry.text === '' && entry.photo_count > 0 ? 'camera' : 'chatbubble'}
      title={name}
      {...itemProps}
    >
      <Card style={styles.note}>
        {entry.status !== null && (
          <Text variant="label" tone="warning">
            {t('activity.lateUpdate', { status: t(`statuses.${entry.status}`) })}
          </Text>
        )}
        {entry.text !== '' && <Text selectable>{entry.text}</Text>}
        <PhotoStrip photos={entry.photos} missingCount={entry.photo_count - entry.photos.length} />
      </Card>
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.sm, padding: SPACING.md },
});
