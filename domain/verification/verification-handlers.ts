import type { ChangeHandlers } from '@/domain/changes/change-handler';

export const VERIFICATION_HANDLERS = {} satisfies ChangeHandlers;
