import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { TaskDuePill } from '@/components/tasks/TaskDuePill';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TaskSummary } from '@/db/tasks/list-tasks';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { usePermission } from '@/hooks/useProfile';

/** What is to be done, by whom and by when. */
export function TaskOverview({ task }: { readonly task: TaskSummary }): ReactElement {
  const { t } = useTranslation('tasks');
  const isSupervisor = usePermission('manageTasks');
  const photos = usePhotos(task.id)?.filter(({ is_signature }) => !is_signature) ?? [];

  return (
    <View style={styles.overview}>
      <View style={styles.pills}>
        <TaskDuePill task={task} isDetailed />
        {task.type === 'service' && <Pill label={t('types.service')} />}
        {isSupervisor && <Pill tone="brand" icon="person" label={task.assignee_name ?? t('someone')} />}
      </View>
      <Text role="heading" variant="title">
        {task.title}
      </Text>
      {task.description !== '' && (
        <Text tone="secondary" selectable>
          {task.description}
        </Text>
      )}
      <PhotoStrip photos={photos} isScrollable />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
