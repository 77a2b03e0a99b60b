import type { ChangeHandlers } from '@/domain/changes/change-handler';

export const TASK_HANDLERS = {} satisfies ChangeHandlers;
