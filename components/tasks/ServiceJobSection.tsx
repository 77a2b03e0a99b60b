import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignatureImage } from '@/components/signature/SignatureImage';
import { TaskParts } from '@/components/stock/TaskParts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Task } from '@/domain/rows';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import { usePhotos } from '@/hooks/photos/usePhotos';

/** The work done, the customer's sign-off and the parts used. */
export function ServiceJobSection({ task }: { readonly task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const signature = usePhotos(task.id)
    ?.filter(({ is_signature }) => is_signature)
    .at(-1);
  const hasReport = task.work_description !== '' || task.signoff_name !== null;
  const openReport = (): void => router.push(`/task/${task.id}/report`);
  const editAction = {
    label: t('common:actions.edit'),
    accessibilityLabel: t('report.edit'),
    onPress: openReport,
  };

  return (
    <>
      {hasReport && (
        <>
          <SectionHeader title={t('report.title')} action={editAction} />
          <Card>
            <ReportValue label={t('report.work')} value={task.work_description || t('report.notRecorded')} />
            <ReportValue label={t('report.signoffName')} value={task.signoff_name ?? t('report.notSigned')} />
            {signature && <SignatureImage photoId={signature.id} />}
          </Card>
        </>
      )}
      {!hasReport && isActiveStatus(task.status) && (
        <Button
          variant="secondary"
          size="medium"
          icon="create-outline"
          label={t('report.start')}
          onPress={openReport}
        />
      )}
      <TaskParts taskId={task.id} isReadOnly={!isActiveStatus(task.status)} />
    </>
  );
}

function ReportValue({ label, value }: { readonly label: string; readonly value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
