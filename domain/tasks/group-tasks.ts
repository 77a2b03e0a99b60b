import type { Task } from '@/domain/rows';

export type DueGroup = 'overdue' | 'today' | 'later' | 'undated';

/** `currentTime` and `endOfToday` are ISO 8601 timestamps. */
function getDueGroup(dueAt: string | null, currentTime: string, endOfToday: string): DueGroup {
  if (dueAt === null) return 'undated';
  if (dueAt < currentTime) return 'overdue';
  return dueAt <= endOfToday ? 'today' : 'later';
}

/** `tasks`, which are in due order, with the name of each group before its first task. */
export function insertGroupHeaders<Item extends Pick<Task, 'due_at'>>(
  tasks: readonly Item[],
  currentTime: string,
  endOfToday: string,
): (Item | DueGroup)[] {
  const groups = tasks.map(({ due_at }) => getDueGroup(due_at, currentTime, endOfToday));
  return tasks.flatMap((task, index) => {
    const group = groups[index] as DueGroup;
    return group === groups[index - 1] ? [task] : [group, task];
  });
}
