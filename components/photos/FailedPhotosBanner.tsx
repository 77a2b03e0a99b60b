import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayedPhoto } from '@/components/photos/PhotoTile';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/context/AccountContext';
import { useAction } from '@/hooks/useAction';

type FailedPhotosBannerProps = { readonly photos: readonly DisplayedPhoto[] };

/** Offers to retry the failed uploads among `photos`. Renders nothing when there are none. */
export function FailedPhotosBanner({ photos }: FailedPhotosBannerProps): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const account = useAccount();
  const failedPhotos = photos.filter(({ upload_state }) => upload_state === 'failed');
  const retry = useAction(() => Promise.all(failedPhotos.map(({ id }) => account.retryPhotos(id))));

  if (failedPhotos.length === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('failedCount', { count: failedPhotos.length })}
      action={{ label: t('common:actions.retry'), onPress: () => void retry.run() }}
    />
  );
}
