import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_STATUS_STYLES } from '@/components/tasks/task-status-styles';
import { TaskDuePill } from '@/components/tasks/TaskDuePill';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listAssetTasks } from '@/db/tasks/list-tasks';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PAGE_SIZE = 4;

type AssetTaskListProps = { readonly assetId: string; readonly emptyState: ReactElement };

/** The tasks of an asset that the user may see, or `emptyState` when there are none. */
export function AssetTaskList({ assetId, emptyState }: AssetTaskListProps): ReactElement | null {
  const { t } = useTranslation(['tasks', 'common']);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: tasks } = useDatabaseQuery(
    ['assetTasks', assetId, limit],
    (reader) => listAssetTasks(reader, assetId, limit + 1),
    { keepsPreviousData: true },
  );
  if (tasks === undefined) return null;
  if (tasks.length === 0) return emptyState;

  return (
    <>
      <ListGroup>
        {tasks.slice(0, limit).map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={task.assignee_name ?? t('someone')}
            leading={
              <IconTile
                icon={task.type === 'service' ? 'construct-outline' : 'checkmark-circle-outline'}
                tone={task.status === 'open' ? 'brand' : TASK_STATUS_STYLES[task.status].tone}
                size="medium"
              />
            }
            badge={<TaskDuePill task={task} />}
            onPress={() => router.push(`/task/${task.id}`)}
          />
        ))}
      </ListGroup>
      {tasks.length > limit && (
        <Button
          variant="text"
          size="medium"
          label={t('common:actions.showMore')}
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </>
  );
}
