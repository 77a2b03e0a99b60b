import {
  describeChange,
  getFieldLabel,
  getShortName,
  type DescriptionContext,
} from '@/components/sync/describe-change';
import type { RefusedChanges } from '@/db/sync/queue-overview';
import { splitChangeType, type FieldValues, type PendingChange } from '@/domain/changes/change';
import { pickChangedValues, pickEditableValues } from '@/domain/changes/editable-values';
import { hasOpenCheckOut } from '@/domain/checkout/apply-movement';
import type { Asset, Schemas, Task } from '@/domain/rows';
import { isForbiddenReopening } from '@/domain/tasks/task-rules';
import { LANGUAGE_NAMES, type Language } from '@/locales/languages';

export type ComparedValue = { label: string; value: string };

export type ConflictComparison = {
  mine: ComparedValue[];
  server: ComparedValue[];
  /** False when the server's state leaves nothing for the change to act on. */
  canKeepMine: boolean;
  /** Says what keeping the change does, where the two sides do not show it. */
  keepMineEffect?: string;
};

type FormField = Schemas['FormField'];
type Status = Schemas['TaskStatus'] | Schemas['RunStatus'] | Schemas['TakeStatus'];

function formatValue(context: DescriptionContext, field: string, value: unknown): string {
  const { t, format, names, timeZone } = context;
  if (field === 'deleted_at' || field === 'archived_at')
    return t(value ? 'common:values.yes' : 'common:values.no');
  if (value === null || value === undefined || value === '') return t('common:values.notSet');
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(context, field, item)).join(', ') || t('common:values.none');
  }
  if (typeof value === 'boolean') return t(value ? 'common:values.yes' : 'common:values.no');

  switch (field) {
    case 'condition':
      return t(`common:conditions.${value as Schemas['Condition']}`);
    case 'role':
      return t(`common:roles.${value as Schemas['Role']}`);
    case 'kind':
      return t(`common:locationKinds.${value as Schemas['LocationKind']}`);
    case 'status':
      return t(`statuses.${value as Status}`);
    case 'type':
      return t(`taskTypes.${value as Schemas['TaskType']}`);
    case 'language':
      return LANGUAGE_NAMES[value as Language];
    case 'due_at':
      return format.formatDueDay(String(value), timeZone);
    case 'day':
      return format.formatDay(String(value));
    case 'fields':
      return (value as FormField).label;
    case 'icon':
    case 'cover_photo_id':
      return t('conflict.changed');
    case 'reorder_level':
      return format.formatNumber(Number(value));
    default:
      return /_ids?$/.test(field) ? (names[String(value)]?.name ?? t('unknownRecord')) : String(value);
  }
}

function describeValue(context: DescriptionContext, field: string, value: unknown): ComparedValue {
  return { label: getFieldLabel(context, field), value: formatValue(context, field, value) };
}

function describeValues(
  context: DescriptionContext,
  values: FieldValues,
  customFields: readonly FormField[],
): ComparedValue[] {
  const { custom = {}, ...builtInValues } = values;
  const builtInRows = Object.entries(builtInValues).map(([field, value]) =>
    describeValue(context, field, value),
  );
  const customRows = Object.entries(custom as FieldValues).map(([key, value]) => {
    const field = customFields.find((candidate) => candidate.key === key);
    const isDay = field?.type === 'date' && /^\d{4}-\d{2}-\d{2}$/.test(String(value));
    return {
      label: field?.label ?? getFieldLabel(context, 'custom'),
      value: formatValue(context, isDay ? 'day' : 'custom', value),
    };
  });
  return [...builtInRows, ...customRows];
}

/** The server's value of each field that the user wrote or that differs from `baseValues`. */
function pickContestedValues(
  writtenValues: FieldValues,
  baseValues: FieldValues,
  serverValues: FieldValues,
): FieldValues {
  const fields = [...Object.keys(writtenValues), ...Object.keys(pickChangedValues(baseValues, serverValues))];
  return Object.fromEntries(fields.map((field) => [field, serverValues[field]]));
}

function getCustomValues(values: FieldValues): FieldValues {
  return (values.custom ?? {}) as FieldValues;
}

function compareEdit(
  change: PendingChange,
  serverRow: FieldValues,
  context: DescriptionContext,
  customFields: readonly FormField[],
): ConflictComparison {
  const { table, op } = splitChangeType(change.type);
  const writtenValues: FieldValues = op === 'delete' ? { deleted_at: change.occurred_at } : change.payload;
  const serverValues = pickEditableValues(table, serverRow);
  const baseValues = change.base_values ?? serverValues;
  const contestedValues = {
    ...pickContestedValues(writtenValues, baseValues, serverValues),
    custom: pickContestedValues(
      getCustomValues(writtenValues),
      getCustomValues(baseValues),
      getCustomValues(serverValues),
    ),
  };
  return {
    mine: describeValues(context, writtenValues, customFields),
    server: describeValues(context, contestedValues, customFields),
    canKeepMine: !(
      change.type === 'tasks.update' && isForbiddenReopening(context.role, serverRow as Task, change.payload)
    ),
  };
}

/** Where the asset is on the server, with the value that a movement of `kind` would replace. */
function describeCustody(
  asset: Asset,
  kind: Schemas['MovementKind'],
  context: DescriptionContext,
): ComparedValue[] {
  const { t, format } = context;
  const location = describeValue(context, 'location_id', asset.location_id);
  if (asset.checked_out_at === null)
    return [{ label: t('fields.status'), value: t(`common:assetStatuses.${asset.status}`) }, location];

  const checkOut = [
    { label: t('conflict.checkedOutTo'), value: getHolderName(context, asset) },
    { label: t('conflict.since'), value: format.formatDateTime(asset.checked_out_at) },
  ];
  if (kind === 'extend') return [...checkOut, describeValue(context, 'due_at', asset.due_at)];
  return kind === 'move' && asset.holder_user_id !== null ? [...checkOut, location] : checkOut;
}

function getHolderName(context: DescriptionContext, asset: Asset): string {
  return getShortName(context, asset.holder_user_id ?? asset.location_id);
}

function compareCustody(
  change: PendingChange & { type: 'movements.insert' },
  asset: Asset,
  context: DescriptionContext,
): ConflictComparison {
  const { t, format } = context;
  const { title, detail } = describeChange(change, context);
  const { kind, to_user_id, to_location_id } = change.payload;
  const isCheckedOut = hasOpenCheckOut(asset);
  const needsCheckOut = kind === 'check_in' || kind === 'extend';
  const action =
    kind === 'check_out'
      ? {
          label: t('conflict.checkedOutTo'),
          value: getShortName(context, String(to_user_id ?? to_location_id)),
        }
      : { label: t('conflict.action'), value: [title, detail].filter(Boolean).join(' · ') };
  const time = { label: t('conflict.when'), value: format.formatDateTime(change.occurred_at) };
  return {
    mine: [action, time],
    server: describeCustody(asset, kind, context),
    canKeepMine: asset.status !== 'disposed' && (isCheckedOut || !needsCheckOut),
    keepMineEffect:
      kind === 'check_out' && isCheckedOut
        ? t('conflict.transferNote', { name: getHolderName(context, asset) })
        : undefined,
  };
}

/** The two sides of an edit conflict on any table, or of a custody conflict. */
export function compareConflict(
  change: PendingChange,
  context: DescriptionContext,
  fieldsByCategory: RefusedChanges['fieldsByCategory'],
): ConflictComparison {
  const serverRow = change.problem?.current_row ?? {};
  if (change.type === 'movements.insert') return compareCustody(change, serverRow as Asset, context);

  const categoryIds = [(change.payload as FieldValues).category_id, serverRow.category_id];
  const customFields = categoryIds.flatMap((categoryId) => fieldsByCategory[String(categoryId)] ?? []);
  return compareEdit(change, serverRow, context, customFields);
}
