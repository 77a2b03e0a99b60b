import { LOCATION_HANDLERS } from '@/domain/admin/location-handlers';
import { ORGANISATION_HANDLERS } from '@/domain/admin/organisation-handlers';
import { ASSET_HANDLERS } from '@/domain/assets/asset-handlers';
import { CATEGORY_HANDLERS } from '@/domain/assets/category-handlers';
import type { Change, ChangeType } from '@/domain/changes/change';
import type { Actor, ChangeHandler, ChangeHandlers } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import { MOVEMENT_HANDLERS } from '@/domain/checkout/movement-handlers';
import { hasPermission } from '@/domain/has-permission';
import { PHOTO_HANDLERS } from '@/domain/photos/photo-handlers';
import { STOCK_HANDLERS } from '@/domain/stock/stock-handlers';
import { TASK_HANDLERS } from '@/domain/tasks/task-handlers';
import { VERIFICATION_HANDLERS } from '@/domain/verification/verification-handlers';

const CHANGE_HANDLERS: ChangeHandlers = {
  ...ORGANISATION_HANDLERS,
  ...LOCATION_HANDLERS,
  ...CATEGORY_HANDLERS,
  ...ASSET_HANDLERS,
  ...MOVEMENT_HANDLERS,
  ...PHOTO_HANDLERS,
  ...TASK_HANDLERS,
  ...VERIFICATION_HANDLERS,
  ...STOCK_HANDLERS,
};

export function getChangeHandler<Type extends ChangeType>(type: Type): ChangeHandler<Type> {
  const handler = CHANGE_HANDLERS[type];
  if (handler === undefined) throw new RuleError('invalid_value', { field: 'table' });
  return handler;
}

export function validatePermission(change: Change, actor: Actor): void {
  const permission = getChangeHandler(change.type).getPermission?.(change, actor);
  if (permission !== undefined && !hasPermission(actor.role, permission)) throw new RuleError('forbidden');
}
