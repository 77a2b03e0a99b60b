import {
  findCustomError,
  findTextError,
  parseCustomInputs,
  toCustomInputs,
  type CustomInputs,
  type InputError,
} from '@/domain/assets/custom-inputs';
import { normaliseCode } from '@/domain/assets/normalise-code';
import { pickChangedValues } from '@/domain/changes/editable-values';
import { LIMITS } from '@/domain/limits';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { Asset, Condition, FormField, Schemas } from '@/domain/rows';

export type AssetFormValues = {
  code: string;
  description: string;
  category_id: string | null;
  location_id: string | null;
  condition: Condition;
  serial_number: string;
  alternate_codes: string[];
  custom: CustomInputs;
  photos: DraftPhoto[];
  cover_photo_id: string | null;
};

/** By the name of a value, or `custom.<key>`. */
export type AssetFormErrors = Record<string, InputError | undefined>;

export const EMPTY_ASSET_FORM: AssetFormValues = {
  code: '',
  description: '',
  category_id: null,
  location_id: null,
  condition: 'good',
  serial_number: '',
  alternate_codes: [],
  custom: {},
  photos: [],
  cover_photo_id: null,
};

export function toAssetFormValues(asset: Asset, photos: readonly DraftPhoto[]): AssetFormValues {
  const { code, description, category_id, location_id, condition, alternate_codes, cover_photo_id } = asset;
  return {
    ...{ code, description, category_id, location_id, condition, alternate_codes, cover_photo_id },
    serial_number: asset.serial_number ?? '',
    custom: toCustomInputs(asset.custom),
    photos: photos.map(({ id, taken_at }) => ({ id, taken_at })),
  };
}

/** Keeps what describes the kind of asset, and drops what identifies one. */
export function copyAssetFormValues(values: AssetFormValues, custom: CustomInputs): AssetFormValues {
  const { description, category_id, location_id, condition } = values;
  return { ...EMPTY_ASSET_FORM, description, category_id, location_id, condition, custom };
}

/** The form after "Save and add next". Of the custom values it keeps those that identical items share. */
export function getNextAssetFormValues(
  values: AssetFormValues,
  fields: readonly FormField[],
): AssetFormValues {
  const sharedFields = fields.filter(({ type }) => type === 'choice' || type === 'bool');
  return copyAssetFormValues(
    values,
    Object.fromEntries(sharedFields.map(({ key }) => [key, values.custom[key] ?? ''])),
  );
}

/** An edit checks and saves only these fields, so that a required one never blocks an unrelated change. */
export function listEditedFields(
  fields: readonly FormField[],
  baseValues: AssetFormValues,
  values: AssetFormValues,
): FormField[] {
  return fields.filter(({ key }) => (values.custom[key] ?? '') !== (baseValues.custom[key] ?? ''));
}

export function findAssetFormErrors(values: AssetFormValues, fields: readonly FormField[]): AssetFormErrors {
  return {
    code: findTextError(values.code, true, LIMITS.codeLength),
    description: findTextError(values.description, true, LIMITS.nameLength),
    category_id: values.category_id === null ? { kind: 'required' } : undefined,
    location_id: values.location_id === null ? { kind: 'required' } : undefined,
    serial_number: findTextError(values.serial_number, false, LIMITS.codeLength),
    ...Object.fromEntries(
      fields.map((field) => [`custom.${field.key}`, findCustomError(field, values.custom)]),
    ),
  };
}

/** `values` must be free of errors. */
export function buildAssetPayload(
  values: AssetFormValues,
  fields: readonly FormField[],
): Schemas['AssetInsert'] {
  const { category_id, location_id, condition, alternate_codes, cover_photo_id } = values;
  if (category_id === null || location_id === null)
    throw new Error('category_id and location_id must not be null');
  return {
    ...{ category_id, location_id, condition, alternate_codes, cover_photo_id },
    code: normaliseCode(values.code),
    description: values.description.trim(),
    serial_number: normaliseCode(values.serial_number) || null,
    custom: parseCustomInputs(fields, values.custom),
  };
}

/** Only what the user changed. The location is left out, because it changes through a movement. */
export function buildAssetUpdatePayload(
  baseValues: AssetFormValues,
  values: AssetFormValues,
  fields: readonly FormField[],
): Schemas['AssetUpdate'] {
  const { location_id, ...payload } = pickChangedValues(
    buildAssetPayload(baseValues, []),
    buildAssetPayload(values, listEditedFields(fields, baseValues, values)),
  );
  return payload;
}
