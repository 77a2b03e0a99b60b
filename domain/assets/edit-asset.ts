import { getCodeKey, normaliseCode } from '@/domain/assets/normalise-code';
import type { FieldValues } from '@/domain/changes/change';
import { pickChangedValues, pickEditableValues } from '@/domain/changes/editable-values';
import { getLaterTimestamp } from '@/domain/changes/effects';
import type { Asset, AssetEdit, Schemas } from '@/domain/rows';

/** Normalises the asset's codes, derives their keys and drops cleared custom values. */
export function normaliseAsset(asset: Omit<Asset, 'code_key' | 'alternate_keys'>): Asset {
  const serial_number = normaliseCode(asset.serial_number ?? '') || null;
  const alternate_codes = asset.alternate_codes.map(normaliseCode);
  const alternateKeys = (serial_number ? [serial_number, ...alternate_codes] : alternate_codes).map(
    getCodeKey,
  );
  return {
    ...asset,
    code: normaliseCode(asset.code),
    code_key: getCodeKey(asset.code),
    serial_number,
    alternate_codes,
    alternate_keys: [...new Set(alternateKeys)],
    custom: Object.fromEntries(Object.entries(asset.custom).filter(([, value]) => value !== null)),
  };
}

export function editAsset(asset: Asset, values: Schemas['AssetUpdate'], editedAt: string): Asset {
  const isConditionChanged = values.condition !== undefined && values.condition !== asset.condition;
  return normaliseAsset({
    ...asset,
    ...values,
    custom: { ...asset.custom, ...values.custom },
    condition_at: isConditionChanged ? getLaterTimestamp(asset.condition_at, editedAt) : asset.condition_at,
    updated_at: editedAt,
  });
}

function pickValues(source: FieldValues, keys: readonly string[]): FieldValues {
  return Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));
}

/** The values for the asset's history, or null when no editable field differs. */
export function diffAssets(
  before: Asset,
  after: Asset,
): Pick<AssetEdit, 'previous_values' | 'new_values'> | null {
  const fields = Object.keys(pickChangedValues(before, pickEditableValues('assets', after)));
  if (fields.length === 0) return null;

  const customKeys = Object.keys({ ...before.custom, ...after.custom }).filter(
    (key) => before.custom[key] !== after.custom[key],
  );
  const pickChanges = (asset: Asset): FieldValues =>
    pickValues({ ...asset, custom: pickValues(asset.custom, customKeys) }, fields);
  return { previous_values: pickChanges(before), new_values: pickChanges(after) };
}
