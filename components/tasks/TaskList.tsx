import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrphanedDrafts } from '@/components/tasks/OrphanedDrafts';
import { TaskCard } from '@/components/tasks/TaskCard';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listTasks, type TaskFilter, type TaskSummary, type TaskTab } from '@/db/tasks/list-tasks';
import { getDayInTimeZone, getDueAt } from '@/domain/checkout/due-dates';
import { insertGroupHeaders, type DueGroup } from '@/domain/tasks/group-tasks';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTimeZone } from '@/hooks/useOrganisation';

type TaskListProps = {
  readonly tab: TaskTab;
  readonly filter: TaskFilter;
  readonly selectedId: string | null;
  readonly emptyState: ReactNode;
  readonly onOpen: (taskId: string) => void;
};

/** Mount it with `tab` as its key: the previous rows stay while a new `filter` loads, and are grouped by `tab`. */
export function TaskList({ tab, filter, selectedId, emptyState, onOpen }: TaskListProps): ReactElement {
  const { t } = useTranslation('tasks');
  const currentTime = useCurrentTime();
  const timeZone = useTimeZone();
  const query = usePagedDatabaseQuery<TaskSummary>(
    ['tasks', tab, filter],
    (reader, page) => listTasks(reader, tab, filter, page),
    { keepsPreviousData: true },
  );

  function buildItems(tasks: TaskSummary[]): (TaskSummary | DueGroup)[] {
    if (tab === 'unread' || !isActiveStatus(tab)) return tasks;
    const endOfToday = getDueAt(getDayInTimeZone(currentTime, timeZone), timeZone);
    return insertGroupHeaders(tasks, new Date(currentTime).toISOString(), endOfToday);
  }

  function renderItem({ item }: { item: TaskSummary | DueGroup }): ReactElement {
    if (typeof item === 'string') {
      const tone = item === 'overdue' ? 'danger' : undefined;
      return (
        <SectionHeader size="small" title={t(`groups.${item}`)} tone={tone} style={styles.groupHeader} />
      );
    }
    return (
      <TaskCard
        task={item}
        isAssigneeShown={filter.assigneeId === null}
        isTypeShown={filter.type === null}
        isSelected={item.id === selectedId}
        onPress={() => onOpen(item.id)}
      />
    );
  }

  return (
    <QueryState query={query}>
      {(tasks) =>
        tasks.length === 0 ? (
          <ScreenScrollView>
            <OrphanedDrafts />
            {emptyState}
          </ScreenScrollView>
        ) : (
          <ScreenList
            data={buildItems(tasks)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={renderItem}
            ListHeaderComponent={OrphanedDrafts}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingBottom: 10 },
});
