import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { Touchable } from '@/components/ui/Touchable';
import type { Task } from '@/domain/rows';
import { useFormat } from '@/hooks/useFormat';
import { useRow } from '@/hooks/useRow';

type ServiceJobEntryProps = { readonly job: Task; readonly finishedAt: string; readonly isLast: boolean };

export function ServiceJobEntry({ job, finishedAt, isLast }: ServiceJobEntryProps): ReactElement {
  const { t } = useTranslation('assets');
  const { formatDateTime } = useFormat();
  const assignee = useRow('user_profiles', job.assignee_id).data;

  return (
    <Touchable role="link" onPress={() => router.push(`/task/${job.id}`)}>
      <TimelineItem
        icon="construct-outline"
        tone="warning"
        title={t('history.serviced', { title: job.title })}
        subtitle={[formatDateTime(finishedAt), assignee?.display_name].filter(Boolean).join(' · ')}
        isLast={isLast}
      >
        <Text variant="caption" numberOfLines={3}>
          {job.work_description}
        </Text>
      </TimelineItem>
    </Touchable>
  );
}
