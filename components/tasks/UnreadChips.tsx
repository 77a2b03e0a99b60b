import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/context/AccountContext';
import { markAllTasksRead } from '@/db/tasks/unread-tasks';
import type { TaskType } from '@/domain/tasks/task-rules';
import { useAction } from '@/hooks/useAction';

type UnreadChipsProps = {
  readonly type: TaskType | null;
  readonly unreadCount: number;
  readonly isSelected: boolean;
  readonly onToggle: () => void;
};

export function UnreadChips({ type, unreadCount, isSelected, onToggle }: UnreadChipsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { database } = useAccount();
  const markAllRead = useAction(() => database.write((transaction) => markAllTasksRead(transaction, type)));

  return (
    <>
      {(isSelected || unreadCount > 0) && (
        <Chip
          role="checkbox"
          icon="chatbubble-ellipses-outline"
          label={t('unread.filter', { number: unreadCount })}
          isSelected={isSelected}
          onPress={onToggle}
        />
      )}
      {isSelected && unreadCount > 0 && (
        <Chip icon="checkmark-done" label={t('unread.markAll')} onPress={() => void markAllRead.run()} />
      )}
    </>
  );
}
