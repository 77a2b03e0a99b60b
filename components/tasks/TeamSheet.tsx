import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { listWorkloads, RECENT_DAY_COUNT, type Workload } from '@/db/tasks/list-workloads';
import type { TaskStatus } from '@/domain/tasks/task-rules';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

type TeamListProps = { readonly onSelect: (assigneeId: string, status: TaskStatus) => void };

type TeamSheetProps = TeamListProps & { readonly isOpen: boolean; readonly onClose: () => void };

/** Each assignee's tasks by status. A count opens the tasks that it counts. */
export function TeamSheet({ isOpen, onSelect, onClose }: TeamSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('team.title')}
      subtitle={t('team.donePeriod', { days: RECENT_DAY_COUNT })}
      onClose={onClose}
    >
      <TeamList onSelect={onSelect} />
    </Sheet>
  );
}

function TeamList({ onSelect }: TeamListProps): ReactElement {
  const currentTime = useCurrentTime();
  const query = useDatabaseQuery(['workloads', currentTime], (reader) => listWorkloads(reader, currentTime), {
    keepsPreviousData: true,
  });

  return (
    <QueryState query={query} isInline>
      {(workloads) => (
        <>
          {workloads.map((workload) => (
            <WorkloadCard key={workload.assignee_id} workload={workload} onSelect={onSelect} />
          ))}
        </>
      )}
    </QueryState>
  );
}

function WorkloadCard({ workload, onSelect }: TeamListProps & { readonly workload: Workload }): ReactElement {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { formatNumber } = useFormat();
  const { assignee_id, display_name, is_active, overdue_count } = workload;
  const cells = [
    { status: 'open', label: t('filters.open'), taskCount: workload.open_count },
    { status: 'in_progress', label: t('filters.in_progress'), taskCount: workload.in_progress_count },
    {
      status: 'done',
      label: t('filters.done'),
      taskCount: workload.done_count,
    },
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={display_name} size={36} />
        <Text role="heading" variant="headline" style={styles.name}>
          {display_name}
        </Text>
        {!is_active && <Pill tone="warning" label={t('team.deactivated')} />}
        {overdue_count > 0 && <Pill tone="danger" label={t('team.overdueCount', { count: overdue_count })} />}
      </View>
      <View style={styles.cells}>
        {cells.map(({ status, label, taskCount }) => (
          <Touchable
            key={status}
            aria-label={`${display_name}, ${label}: ${taskCount}`}
            onPress={() => onSelect(assignee_id, status)}
            style={[styles.cell, isCompact && styles.wideCell, { backgroundColor: colors.background }]}
          >
            <Text variant="number" tone={taskCount === 0 ? 'secondary' : 'default'}>
              {formatNumber(taskCount)}
            </Text>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '27%',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  wideCell: { flexBasis: 'auto' },
});
