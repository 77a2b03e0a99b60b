import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import type { PhotoSize } from '@/services/photos/photo-files';

/** The URI of a photo's local file, downloaded when needed. A failed download is repeated on reconnecting. */
export function usePhotoUri(photoId: string, size: PhotoSize): UseQueryResult<string> {
  const { photoFiles } = useAccount();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['photoUri', photoId, size],
    queryFn: () => photoFiles.getPhotoUri(photoId, size),
  });
  const retryFailedDownload = useEffectEvent(() => query.isError && void query.refetch());

  useEffect(() => {
    if (isOnline) retryFailedDownload();
  }, [isOnline]);

  return query;
}
