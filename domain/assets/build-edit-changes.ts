import { buildAssetUpdatePayload, type AssetFormValues } from '@/domain/assets/asset-form';
import type { ChangeInput } from '@/domain/changes/change';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { Asset, FormField } from '@/domain/rows';

/** An edit in progress. The base is the asset as it was when the form first opened, so conflicts are detected. */
export type AssetEditDraft = { baseAsset: Asset; baseValues: AssetFormValues; values: AssetFormValues };

/** The photos of `values` that `otherValues` lacks. */
export function listExtraPhotos(values: AssetFormValues, otherValues: AssetFormValues): DraftPhoto[] {
  return values.photos.filter(({ id }) => !otherValues.photos.some((photo) => photo.id === id));
}

/** The update, if any field changed, and the deletion of each removed photo. */
export function buildEditChanges(
  { baseAsset, baseValues, values }: AssetEditDraft,
  fields: readonly FormField[],
): ChangeInput[] {
  const payload = buildAssetUpdatePayload(baseValues, values, fields);
  const deletions = listExtraPhotos(baseValues, values).map(({ id }): ChangeInput => ({
    type: 'photos.delete',
    record_id: id,
    payload: {},
  }));
  if (Object.keys(payload).length === 0) return deletions;
  return [{ type: 'assets.update', record_id: baseAsset.id, payload, base_row: baseAsset }, ...deletions];
}
