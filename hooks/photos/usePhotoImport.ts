import { useEffect, useRef } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { DraftPhoto } from '@/domain/photos/draft-photo';

/** The record or draft that receives new photos. */
export type PhotoTarget = {
  /** How many more photos it can take. */
  readonly remainingCount: number;
  /** Receives at least one photo, already in the document directory. Resolves to false when saving fails. */
  readonly onAdd: (photos: DraftPhoto[]) => unknown;
};

/** Returns a function that stores temporary photo files and resolves to the photos that `onAdd` accepted. */
export function usePhotoImport(
  onAdd: PhotoTarget['onAdd'],
): (uris: readonly string[]) => Promise<DraftPhoto[]> {
  const { createUuid } = useServices();
  const account = useAccount();

  // The form can change while a photo is being prepared, so the result goes to the latest callback.
  const onAddRef = useRef(onAdd);
  useEffect(() => {
    onAddRef.current = onAdd;
  });

  return async function importPhotos(uris) {
    const currentTime = account.getCurrentTime();
    const photos = await Promise.all(
      uris.map(async (uri, index) => {
        // Photos are listed by `taken_at`, so distinct times keep the order of selection.
        const photo = { id: createUuid(), taken_at: new Date(currentTime + index).toISOString() };
        await account.photoFiles.importPhoto(photo.id, uri);
        return photo;
      }),
    );
    if (photos.length === 0) return [];
    const hasFailed = (await onAddRef.current(photos)) === false;
    return hasFailed ? [] : photos;
  };
}
