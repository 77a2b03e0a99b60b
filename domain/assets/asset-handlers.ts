import { diffAssets, editAsset, normaliseAsset } from '@/domain/assets/edit-asset';
import { getCodeKey, normaliseCode } from '@/domain/assets/normalise-code';
import { validateCustomValues } from '@/domain/assets/validate-custom-values';
import type { Change } from '@/domain/changes/change';
import type { Actor, ChangeHandlers, RowReader, RowStore } from '@/domain/changes/change-handler';
import { insertRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import {
  requireRow,
  validateLength,
  validateName,
  validateNewRecord,
  validateReference,
} from '@/domain/changes/validation';
import { buildMovement } from '@/domain/checkout/apply-movement';
import { LIMITS } from '@/domain/limits';
import type { Asset, Schemas } from '@/domain/rows';

export async function validateUniqueCode(rows: RowReader, assetId: string, code: string): Promise<void> {
  const matches = await rows.findRows('assets', { code_key: getCodeKey(code), deleted_at: null });
  const other = matches.find(({ id }) => id !== assetId);
  if (other) {
    throw new RuleError('duplicate_code', {
      existing_asset: { id: other.id, description: other.description },
    });
  }
}

async function validateFields(
  rows: RowReader,
  values: Schemas['AssetUpdate'],
  categoryId: string,
): Promise<void> {
  validateName('code', values.code && normaliseCode(values.code), LIMITS.codeLength);
  validateName('description', values.description);
  validateLength('serial_number', values.serial_number, LIMITS.codeLength);
  values.alternate_codes?.forEach((code) => validateName('alternate_codes', code, LIMITS.codeLength));

  const category = await rows.findRow('categories', categoryId);
  if (category === null) throw new RuleError('unknown_reference');
  const template = category.form_template_id
    ? await rows.findRow('form_templates', category.form_template_id)
    : null;
  validateCustomValues(template?.fields ?? [], values.custom ?? {});
}

function buildAsset({ id, record_id, payload, occurred_at }: Change<'assets.insert'>): Asset {
  return normaliseAsset({
    id: record_id,
    code: payload.code,
    serial_number: payload.serial_number ?? null,
    alternate_codes: payload.alternate_codes ?? [],
    description: payload.description,
    category_id: payload.category_id,
    location_id: payload.location_id,
    holder_user_id: null,
    status: 'available',
    condition: payload.condition,
    condition_at: occurred_at,
    custom: payload.custom ?? {},
    cover_photo_id: payload.cover_photo_id ?? null,
    custody_movement_id: payload.movement_id ?? id,
    checked_out_at: null,
    due_at: null,
    return_location_id: null,
    last_verified_at: null,
    created_at: occurred_at,
    updated_at: occurred_at,
    deleted_at: null,
    version: 1,
  });
}

async function applyEdit(
  rows: RowStore,
  change: Change,
  values: Schemas['AssetUpdate'],
  actor: Actor,
): Promise<void> {
  const asset = await rows.findRow('assets', change.record_id);
  if (asset === null) return;
  const isDeletionOrRestoration = values.deleted_at !== undefined;
  if (!isDeletionOrRestoration && (asset.deleted_at !== null || asset.status === 'disposed')) return;

  const editedAsset = editAsset(asset, values, change.occurred_at);
  const difference = diffAssets(asset, editedAsset);
  if (difference === null) return;
  await rows.putRows('assets', [editedAsset]);
  await rows.putRows('asset_edits', [
    { id: change.id, asset_id: asset.id, ...difference, by_user_id: actor.id, at: change.occurred_at },
  ]);
}

export const ASSET_HANDLERS = {
  'assets.insert': {
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'assets', record_id);
      await validateFields(rows, payload, payload.category_id);
      await validateReference(rows, 'locations', payload.location_id);
      await validateUniqueCode(rows, record_id, payload.code);
    },
    async apply(rows, change, actor) {
      const asset = buildAsset(change);
      const { lat, lng, accuracy_m, condition } = change.payload;
      const movement = buildMovement(
        { id: asset.custody_movement_id, at: change.occurred_at, by_user_id: actor.id },
        {
          asset_id: asset.id,
          kind: 'register',
          to_location_id: asset.location_id,
          condition,
          lat,
          lng,
          accuracy_m,
        },
      );
      await insertRow(rows, 'assets', asset);
      await rows.putRows('movements', [movement]);
    },
  },

  'assets.update': {
    getPermission: ({ payload }) => (payload.deleted_at === undefined ? undefined : 'retireAssets'),
    async validate(rows, { record_id, payload }) {
      if (payload.deleted_at) throw new RuleError('invalid_value', { field: 'deleted_at' });
      const asset = await requireRow(rows, 'assets', record_id);
      const isRestoration = asset.deleted_at !== null && payload.deleted_at === null;
      if (!isRestoration && asset.deleted_at !== null) throw new RuleError('asset_deleted');
      if (!isRestoration && asset.status === 'disposed') throw new RuleError('asset_disposed');

      await validateFields(rows, payload, payload.category_id ?? asset.category_id);
      if (isRestoration || payload.code !== undefined) {
        await validateUniqueCode(rows, record_id, payload.code ?? asset.code);
      }
    },
    apply: (rows, change, actor) => applyEdit(rows, change, change.payload, actor),
  },

  'assets.delete': {
    getPermission: () => 'retireAssets',
    async validate(rows, { record_id }) {
      await requireRow(rows, 'assets', record_id);
    },
    async apply(rows, change, actor) {
      const asset = await rows.findRow('assets', change.record_id);
      if (asset?.deleted_at === null)
        await applyEdit(rows, change, { deleted_at: change.occurred_at }, actor);
    },
  },
} satisfies ChangeHandlers;
