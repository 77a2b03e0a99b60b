import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { useIsPhotoPickerOpen } from '@/store/photo-picker-store';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickerOptions = {
  /** How many more photos the record can take. */
  readonly remainingCount: number;
  /** Receives at least one photo. Each file is already in the document directory. */
  readonly onAdd: (photos: DraftPhoto[]) => void;
};

export type PhotoPicker = { addPhotos(source: PhotoSource): void };

/** Opens the camera or the gallery. A denied permission is shown as a toast with a link to the settings. */
export function usePhotoPicker({ remainingCount, onAdd }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation(['photos', 'common']);
  const { photoPicker, appState, createUuid } = useServices();
  const account = useAccount();
  const toast = useToast();

  // The form can change while the system picker is open, so the result goes to the latest callback.
  const onAddRef = useRef(onAdd);
  useEffect(() => {
    onAddRef.current = onAdd;
  });

  async function importPhotos(uris: readonly string[]): Promise<DraftPhoto[]> {
    const currentTime = account.getCurrentTime();
    return Promise.all(
      uris.map(async (uri, index) => {
        // Photos are listed by `taken_at`, so distinct times keep the order of selection.
        const photo = { id: createUuid(), taken_at: new Date(currentTime + index).toISOString() };
        await account.photoFiles.importPhoto(photo.id, uri);
        return photo;
      }),
    );
  }

  const { run, isPending } = useAction(async (source: PhotoSource) => {
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(remainingCount));
    if (result.status !== 'picked') {
      toast.showWarning(t(`denied.${source}`), {
        label: t('common:actions.openSettings'),
        onPress: () => void appState.openSystemSettings(),
      });
      return;
    }
    // Some Android galleries ignore the selection limit.
    if (result.uris.length > remainingCount) toast.showWarning(t('limitExceeded', { count: remainingCount }));
    const photos = await importPhotos(result.uris.slice(0, remainingCount));
    if (photos.length > 0) onAddRef.current(photos);
  });

  // Unmounting resets the flag too: the picker never resolves when Android recreates the activity below it.
  useEffect(() => {
    if (!isPending) return undefined;
    useIsPhotoPickerOpen.setState(true);
    return () => useIsPhotoPickerOpen.setState(false);
  }, [isPending]);

  return { addPhotos: (source) => void run(source) };
}
