import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/tasks/TaskForm';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import type { TaskFormValues } from '@/domain/tasks/task-forms';
import { useDraft } from '@/hooks/useDraft';

/** Route parameters that prefill the form. */
export type NewTaskScreenProps = {
  readonly assetId?: string;
  readonly type?: string;
  readonly title?: string;
};

export function NewTaskScreen({ assetId, type, title = '' }: NewTaskScreenProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { createUuid } = useServices();
  const initialType = type === 'service' ? 'service' : 'general';
  // Each starting point has its own draft, so that an unrelated draft never replaces the prefilled values.
  const draftKey = `task-new:${initialType}:${assetId ?? ''}`;
  const draft = useDraft<TaskFormValues>(draftKey);

  if (!draft.isLoaded)
    return (
      <StackScreen title={t('tasks.create')} navigation="close">
        {null}
      </StackScreen>
    );
  return (
    <TaskForm
      draftKey={draftKey}
      draft={draft}
      createValues={() => ({
        id: createUuid(),
        title,
        description: '',
        type: initialType,
        asset_id: assetId ?? null,
        assignee_id: null,
        due_at: null,
        photos: [],
        base: null,
      })}
    />
  );
}
