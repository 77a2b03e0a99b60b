import type { UseQueryResult } from '@tanstack/react-query';

import { findRunItem, type RunItem } from '@/db/verification/run-items';
import { findRun, type RunStatus, type RunWithProgress } from '@/db/verification/runs';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

export function useRun(runId: string): UseQueryResult<RunWithProgress | null> {
  return useDatabaseQuery(['run', runId], (reader) => findRun(reader, runId));
}

/** Null while `itemId` is null or the item is not read. It keeps the previous item while the next one loads. */
export function useRunItem(itemId: string | null): RunItem | null {
  const { data } = useDatabaseQuery(
    ['runItem', itemId],
    async (reader) => (itemId === null ? null : findRunItem(reader, itemId)),
    { keepsPreviousData: true },
  );
  return itemId === null ? null : (data ?? null);
}

export type RunStatusChange = {
  /** Resolves to whether the change was saved, and then shows `successMessage`. */
  changeStatus(status: RunStatus, successMessage: string): Promise<boolean>;
  isSaving: boolean;
};

export function useRunStatusChange(runId: string): RunStatusChange {
  const { queueChanges, isSaving } = useQueueChanges();
  const toast = useToast();

  async function changeStatus(status: RunStatus, successMessage: string): Promise<boolean> {
    const change = { type: 'verification_runs.update', record_id: runId, payload: { status } } as const;
    const isSaved = await queueChanges({ changes: [change] });
    if (isSaved) toast.showSuccess(successMessage);
    return isSaved;
  }

  return { changeStatus, isSaving };
}
