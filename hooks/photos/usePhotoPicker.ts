import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { usePhotoImport, type PhotoTarget } from '@/hooks/photos/usePhotoImport';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { useIsPhotoPickerOpen } from '@/store/photo-picker-store';

/** Returns a function that opens the gallery and adds the chosen photos. */
export function usePhotoPicker({ remainingCount, onAdd }: PhotoTarget): () => void {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const importPhotos = usePhotoImport(onAdd);
  const toast = useToast();

  const { run, isPending } = useAction(async () => {
    const { uris, isTruncated } = await photoPicker.pickPhotos(remainingCount);
    await importPhotos(uris);
    if (isTruncated) toast.showWarning(t('limitExceeded', { count: remainingCount }));
  });

  // Unmounting resets the flag too: the picker never resolves when Android recreates the activity below it.
  useEffect(() => {
    if (!isPending) return undefined;
    useIsPhotoPickerOpen.setState(true);
    return () => useIsPhotoPickerOpen.setState(false);
  }, [isPending]);

  return () => void run();
}
