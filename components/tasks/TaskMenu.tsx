import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '@/components/pickers/PersonPickerSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Task } from '@/domain/rows';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import { useTaskStatusChange } from '@/hooks/tasks/useTaskStatusChange';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

/** A supervisor's actions on a task. */
export function TaskMenu({ task }: { readonly task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { queueChanges } = useQueueChanges();
  const changeStatus = useTaskStatusChange(task);
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'assignee' | null>(null);
  const isActive = isActiveStatus(task.status);

  async function reassignTask(assigneeId: string): Promise<void> {
    const isSaved = await queueChanges({
      changes: [{ type: 'tasks.update', record_id: task.id, payload: { assignee_id: assigneeId } }],
    });
    if (isSaved) toast.showSuccess(t('menu.reassigned'));
  }

  async function cancelTask(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('menu.cancelTitle'),
      message: t('menu.cancelMessage'),
      confirmLabel: t('menu.cancel'),
      cancelLabel: t('menu.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await changeStatus('cancelled');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={task.title}
        actions={[
          {
            label: t('common:actions.edit'),
            icon: 'create-outline',
            onPress: () => router.push(`/task/${task.id}/edit`),
          },
          { label: t('menu.reassign'), icon: 'swap-horizontal', onPress: () => setOpenSheet('assignee') },
          !isActive && { label: t('menu.reopen'), icon: 'refresh', onPress: () => void changeStatus('open') },
          isActive && {
            label: t('menu.cancel'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => void cancelTask(),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <PersonPickerSheet
        isOpen={openSheet === 'assignee'}
        title={t('menu.reassignTo')}
        isAccountsOnly
        excludedId={task.assignee_id}
        onSelect={(assigneeId) => void reassignTask(assigneeId)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
