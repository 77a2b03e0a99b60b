import type { TFunction } from 'i18next';

import { MOVEMENT_MARKERS } from '@/components/checkout/movement-markers';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { RecordNames } from '@/db/sync/record-names';
import { splitChangeType, type Change } from '@/domain/changes/change';
import type { Schemas } from '@/domain/rows';
import type { Formatter } from '@/utils/create-formatter';

export type DescriptionContext = {
  t: TFunction<['sync', 'common']>;
  format: Formatter;
  names: RecordNames;
  timeZone: string;
  role: Schemas['Role'];
};

export type ChangeDescription = { title: string; detail?: string; icon: IconName; tone: Tone };

const TABLE_ICONS: Partial<Record<string, IconName>> = {
  organisations: 'business-outline',
  user_profiles: 'person-outline',
  locations: 'location-outline',
  categories: 'albums-outline',
  form_templates: 'list-outline',
  cost_centres: 'wallet-outline',
  assets: 'pricetag-outline',
  photos: 'image-outline',
  tasks: 'checkmark-circle-outline',
  task_notes: 'chatbubble-outline',
  verification_runs: 'shield-checkmark-outline',
  verification_items: 'shield-checkmark-outline',
  stock_items: 'cube-outline',
  stock_takes: 'clipboard-outline',
  stock_counts: 'clipboard-outline',
};

/** The code of a record where it has one, else its name. */
export function getShortName({ t, names }: DescriptionContext, id: string): string {
  return names[id]?.code ?? names[id]?.name ?? t('unknownRecord');
}

function describeMovement(
  { payload }: Change<'movements.insert'>,
  context: DescriptionContext,
): ChangeDescription {
  const { t, format, timeZone } = context;
  const targetId = payload.to_user_id ?? payload.to_location_id;
  const targetKey = payload.kind === 'check_out' ? 'details.recipient' : 'details.to';
  const details = [
    targetId && t(targetKey, { name: getShortName(context, targetId) }),
    payload.due_at && format.formatDueStatus(payload.due_at, timeZone),
  ];
  return {
    ...MOVEMENT_MARKERS[payload.kind],
    title: t(`movements.${payload.is_transfer ? 'transfer' : payload.kind}`, {
      name: getShortName(context, payload.asset_id),
    }),
    detail: details.filter(Boolean).join(' · ') || undefined,
  };
}

function getNamedRecordId(change: Change): string {
  switch (change.type) {
    case 'task_notes.insert':
      return change.payload.task_id;
    case 'verification_items.insert':
      return change.payload.asset_id;
    case 'stock_counts.insert':
      return change.payload.item_id;
    default:
      return change.record_id;
  }
}

function getDetail(change: Change, context: DescriptionContext): string | undefined {
  const { t, format, names } = context;
  if ('status' in change.payload && change.payload.status) return t(`statuses.${change.payload.status}`);
  switch (change.type) {
    case 'assets.insert':
    case 'assets.delete':
    case 'stock_items.insert':
      return names[change.record_id]?.name;
    case 'verification_items.insert':
      return names[change.payload.run_id]?.name;
    case 'stock_counts.insert':
      return t('details.quantity', { quantity: format.formatNumber(change.payload.counted_qty) });
    default:
      return change.type.endsWith('.update')
        ? Object.keys(change.payload)
            .map((field) => getFieldLabel(context, field))
            .join(', ')
        : undefined;
  }
}

export function getFieldLabel({ t }: DescriptionContext, field: string): string {
  return t(`fields.${field}`, { defaultValue: t('fields.other') });
}

/** Says in the user's words what a change of any type does. */
export function describeChange(change: Change, context: DescriptionContext): ChangeDescription {
  if (change.type === 'movements.insert') return describeMovement(change, context);

  const name = getShortName(context, getNamedRecordId(change));
  const isRestoration = change.type === 'assets.update' && change.payload.deleted_at === null;
  return {
    icon: TABLE_ICONS[splitChangeType(change.type).table] ?? 'create-outline',
    tone: 'brand',
    title: context.t(`changes.${isRestoration ? 'assets.restore' : change.type}`, { name }),
    detail: isRestoration ? undefined : getDetail(change, context),
  };
}

/** The time comes first: after a due date it would read as the due time. */
export function formatChangeSubtitle(change: Change, context: DescriptionContext): string {
  const { detail } = describeChange(change, context);
  return [context.format.formatDateTime(change.occurred_at), detail].filter(Boolean).join(' · ');
}
