import type { Photo } from '@/domain/rows';

/** A photo as a form holds it: its file is stored under `id`, and it has no parent yet. */
export type DraftPhoto = Pick<Photo, 'id' | 'taken_at'>;

/** The `photos` of an action. */
export function attachPhotos(
  photos: readonly DraftPhoto[],
  parentType: Photo['parent_type'],
  parentId: string,
): Omit<Photo, 'by_user_id'>[] {
  return photos.map(({ id, taken_at }) => ({
    id,
    taken_at,
    parent_type: parentType,
    parent_id: parentId,
    is_signature: false,
  }));
}

/** Like `attachPhotos`, for the value of a `SignatureField`. */
export function attachSignature(
  signature: DraftPhoto | null,
  parentType: Photo['parent_type'],
  parentId: string,
): Omit<Photo, 'by_user_id'>[] {
  const photos = attachPhotos(signature === null ? [] : [signature], parentType, parentId);
  return photos.map((photo) => ({ ...photo, is_signature: true }));
}
