import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { TaskSummary } from '@/db/tasks/list-tasks';
import { countUnreadTasks, markTaskRead } from '@/db/tasks/unread-tasks';
import type { TaskType } from '@/domain/tasks/task-rules';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useUnreadTaskCount(type: TaskType | null = null): number {
  return useDatabaseQuery(['unreadTaskCount', type], (reader) => countUnreadTasks(reader, type)).data ?? 0;
}

/** Keeps `task` read while its screen is in front. */
export function useMarkTaskRead(task: TaskSummary): void {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !task.is_unread) return;
    database
      .write((transaction) => markTaskRead(transaction, task.id))
      .catch((error: unknown) => console.warn(`Could not mark task ${task.id} as read`, error));
  }, [database, isFocused, task]);
}
