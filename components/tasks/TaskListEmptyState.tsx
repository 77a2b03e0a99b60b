import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { TaskFilter, TaskTab } from '@/db/tasks/list-tasks';
import type { TaskStatus } from '@/domain/tasks/task-rules';
import { usePermission } from '@/hooks/useProfile';

type TaskListEmptyStateProps = {
  readonly tab: TaskTab;
  readonly filter: TaskFilter;
  /** A status that has tasks for `filter`, if there is one. */
  readonly alternativeStatus: TaskStatus | undefined;
  readonly onTabChange: (tab: TaskTab) => void;
  readonly onCreate: () => void;
};

export function TaskListEmptyState({
  tab,
  filter,
  alternativeStatus,
  onTabChange,
  onCreate,
}: TaskListEmptyStateProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const canCreate = usePermission('manageTasks');
  const searchText = filter.searchText.trim();
  const kind = filter.type === 'service' ? 'services' : 'tasks';
  const switchAction = alternativeStatus && {
    label: t('empty.showStatus', { status: t(`filters.${alternativeStatus}`) }),
    onPress: () => onTabChange(alternativeStatus),
  };

  if (searchText !== '') {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={switchAction ? t('empty.noMatchHere') : t('common:states.noMatch', { searchText })}
        message={switchAction ? undefined : t('empty.searchHint')}
        secondaryAction={switchAction}
      />
    );
  }
  if (switchAction || tab === 'unread') {
    return <EmptyState icon="checkmark-done" title={t(`empty.${tab}`)} secondaryAction={switchAction} />;
  }
  return (
    <EmptyState
      icon={kind === 'services' ? 'construct' : 'checkmark-circle'}
      sideIcons={['camera-outline', 'chatbubble-outline']}
      title={t(`${kind}.emptyTitle`)}
      message={t(canCreate ? `${kind}.emptyForSupervisor` : `${kind}.emptyForAssignee`)}
      action={canCreate ? { label: t(`${kind}.create`), icon: 'add', onPress: onCreate } : undefined}
    />
  );
}
