import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskDetailScreen } from '@/components/screens/tasks/TaskDetailScreen';
import { TaskList } from '@/components/tasks/TaskList';
import { TaskListEmptyState } from '@/components/tasks/TaskListEmptyState';
import { TaskScopeChips } from '@/components/tasks/TaskScopeChips';
import { TeamSheet } from '@/components/tasks/TeamSheet';
import { UnreadChips } from '@/components/tasks/UnreadChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAccount } from '@/context/AccountContext';
import { countTasks, MAX_TASK_COUNT, type TaskFilter, type TaskTab } from '@/db/tasks/list-tasks';
import { isActiveStatus, TASK_STATUSES, type TaskStatus } from '@/domain/tasks/task-rules';
import { useUnreadTaskCount } from '@/hooks/tasks/useUnreadTasks';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePermission } from '@/hooks/useProfile';

type TasksScreenProps = {
  /** `services` is Field services, which lists only service jobs. */
  readonly kind: 'tasks' | 'services';
};

export function TasksScreen({ kind }: TasksScreenProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { userId } = useAccount();
  const isSupervisor = usePermission('manageTasks');
  const isTablet = useIsTablet();
  const [tab, setTab] = useState<TaskTab>('open');
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isTeamOpen, setIsTeamOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const type = kind === 'services' ? 'service' : null;
  const filter: TaskFilter = {
    type,
    assigneeId: isSupervisor ? assigneeId : userId,
    searchText: searchText ?? '',
  };
  const unreadCount = useUnreadTaskCount(type);
  const { data: counts, isPlaceholderData } = useDatabaseQuery(
    ['taskCounts', filter],
    (reader) => countTasks(reader, filter),
    {
      keepsPreviousData: true,
    },
  );

  const isFiltered = searchText !== null || assigneeId !== null;
  const isEmpty = !isPlaceholderData && TASK_STATUSES.every((status) => counts?.[status] === 0);
  const hasToolbar = isFiltered || !isEmpty;

  const createTask = (): void => router.push(type === null ? '/task/new' : `/task/new?type=${type}`);

  function getStatusLabel(status: TaskStatus): string {
    const taskCount = counts?.[status] ?? 0;
    const label = t(`filters.${status}`);
    if (taskCount === 0 || !isActiveStatus(status)) return label;
    return `${label} ${taskCount < MAX_TASK_COUNT ? taskCount : `${MAX_TASK_COUNT - 1}+`}`;
  }

  function showTasks(nextAssigneeId: string | null, nextTab: TaskTab): void {
    setAssigneeId(nextAssigneeId);
    setTab(nextTab);
    setIsTeamOpen(false);
  }

  const listScreen = (
    <TabScreen
      title={t(`${kind}.title`)}
      isRailOnly={kind === 'services'}
      actions={
        <>
          <IconButton
            icon={searchText === null ? 'search' : 'close'}
            label={t(searchText === null ? 'common:actions.search' : 'search.close')}
            onPress={() => setSearchText(searchText === null ? '' : null)}
          />
          {isSupervisor && kind === 'tasks' && (
            <IconButton icon="people-outline" label={t('team.title')} onPress={() => setIsTeamOpen(true)} />
          )}
          {isSupervisor && (
            <IconButton variant="primary" icon="add" label={t(`${kind}.create`)} onPress={createTask} />
          )}
        </>
      }
      toolbar={
        hasToolbar && (
          <>
            {searchText !== null && (
              <SearchField
                value={searchText}
                placeholder={t('search.placeholder')}
                autoFocus
                onChangeText={setSearchText}
              />
            )}
            <Segmented
              label={t('filters.label')}
              options={TASK_STATUSES.map((status) => ({ value: status, label: getStatusLabel(status) }))}
              value={tab === 'unread' ? null : tab}
              onChange={setTab}
            />
            {(isSupervisor || unreadCount > 0 || tab === 'unread') && (
              <ChipRow isScrollable>
                {isSupervisor && tab !== 'unread' && (
                  <TaskScopeChips assigneeId={assigneeId} onChange={setAssigneeId} />
                )}
                <UnreadChips
                  type={type}
                  unreadCount={unreadCount}
                  isSelected={tab === 'unread'}
                  onToggle={() => showTasks(null, tab === 'unread' ? 'open' : 'unread')}
                />
              </ChipRow>
            )}
          </>
        )
      }
    >
      <TaskList
        key={tab}
        tab={tab}
        filter={filter}
        selectedId={isTablet ? selectedId : null}
        emptyState={
          counts && (
            <TaskListEmptyState
              tab={tab}
              filter={filter}
              alternativeStatus={TASK_STATUSES.find((status) => status !== tab && counts[status] > 0)}
              onTabChange={setTab}
              onCreate={createTask}
            />
          )
        }
        onOpen={(taskId) => (isTablet ? setSelectedId(taskId) : router.push(`/task/${taskId}`))}
      />
      <TeamSheet isOpen={isTeamOpen} onSelect={showTasks} onClose={() => setIsTeamOpen(false)} />
    </TabScreen>
  );

  if (isTablet && isEmpty && !isFiltered && selectedId === null) return listScreen;
  return (
    <SplitView
      list={listScreen}
      detail={
        selectedId !== null && <TaskDetailScreen key={selectedId} taskId={selectedId} navigation="none" />
      }
      placeholder={{
        icon: kind === 'services' ? 'construct-outline' : 'checkmark-circle-outline',
        title: t(`${kind}.selectTitle`),
        message: t('selectMessage'),
      }}
    />
  );
}
