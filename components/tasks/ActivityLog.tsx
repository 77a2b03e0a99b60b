import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityItem } from '@/components/tasks/ActivityItem';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getTaskActivity } from '@/db/tasks/get-task-activity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PAGE_SIZE = 30;

export function ActivityLog({ taskId }: { readonly taskId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['taskActivity', taskId, limit],
    (reader) => getTaskActivity(reader, taskId, limit),
    {
      keepsPreviousData: true,
    },
  );

  return (
    <>
      <SectionHeader title={t('activity.title')} />
      <QueryState query={query} isInline skeleton={<SkeletonList rowCount={2} />}>
        {({ entries, hasEarlierEntries }) => (
          <View>
            {hasEarlierEntries && (
              <Button
                variant="text"
                size="medium"
                label={t('activity.showEarlier')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
            {entries.map((entry, index) => (
              <ActivityItem key={entry.id} entry={entry} isLast={index === entries.length - 1} />
            ))}
          </View>
        )}
      </QueryState>
    </>
  );
}
