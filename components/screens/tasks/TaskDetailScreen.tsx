import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TaskUnavailableScreen } from '@/components/screens/tasks/TaskUnavailableScreen';
import { RefusedChangeList } from '@/components/sync/RefusedChangeList';
import { ActivityLog } from '@/components/tasks/ActivityLog';
import { LinkedAssetCard } from '@/components/tasks/LinkedAssetCard';
import { NewNoteBanner } from '@/components/tasks/NewNoteBanner';
import { NoteComposer } from '@/components/tasks/NoteComposer';
import { ServiceJobSection } from '@/components/tasks/ServiceJobSection';
import { TaskMenu } from '@/components/tasks/TaskMenu';
import { TaskOverview } from '@/components/tasks/TaskOverview';
import { TaskStatusControl } from '@/components/tasks/TaskStatusControl';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { findTaskSummary, type TaskSummary } from '@/db/tasks/list-tasks';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import { useMarkTaskRead } from '@/hooks/tasks/useUnreadTasks';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';

type TaskDetailScreenProps = Pick<ScreenHeaderProps, 'navigation'> & { readonly taskId: string };

export function TaskDetailScreen({ taskId, navigation }: TaskDetailScreenProps): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useDatabaseQuery(['task', taskId], (reader) => findTaskSummary(reader, taskId));

  if (query.data) return <TaskDetail task={query.data} navigation={navigation} />;
  return <TaskUnavailableScreen query={query} title={t('types.general')} navigation={navigation} />;
}

type TaskDetailProps = Pick<ScreenHeaderProps, 'navigation'> & { readonly task: TaskSummary };

function TaskDetail({ task, navigation }: TaskDetailProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isSupervisor = usePermission('manageTasks');
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const scrollViewRef = useRef<ScrollView>(null);
  // Set when the user starts writing, so that the end of the log stays in view until they scroll away.
  const isFollowingEndRef = useRef(false);
  const [wasUnread] = useState(task.is_unread);
  useMarkTaskRead(task);

  return (
    <StackScreen
      title={t('types.general')}
      navigation={navigation}
      actions={isSupervisor && <TaskMenu task={task} />}
      footer={<NoteComposer task={task} onCompose={() => (isFollowingEndRef.current = true)} />}
    >
      <ScreenScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        onScrollBeginDrag={() => (isFollowingEndRef.current = false)}
        onContentSizeChange={() => isFollowingEndRef.current && scrollViewRef.current?.scrollToEnd()}
      >
        <TaskOverview task={task} />
        {wasUnread && <NewNoteBanner taskId={task.id} onShow={() => scrollViewRef.current?.scrollToEnd()} />}
        <RefusedChangeList subjectId={task.id} />
        {task.asset_id !== null && (
          <LinkedAssetCard
            key={task.asset_id}
            assetId={task.asset_id}
            isScanOffered={isActiveStatus(task.status)}
          />
        )}
        <TaskStatusControl task={task} />
        {task.type === 'service' && <ServiceJobSection task={task} />}
        <ActivityLog taskId={task.id} />
        {/* The composer rises with the keyboard and covers this much of the scroll view. */}
        <View style={{ height: keyboardHeight }} />
      </ScreenScrollView>
    </StackScreen>
  );
}
