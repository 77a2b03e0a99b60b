import type { ChangeHandlers } from '@/domain/changes/change-handler';

export const STOCK_HANDLERS = {} satisfies ChangeHandlers;
