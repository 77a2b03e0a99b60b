import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import { useAssetPhotos } from '@/hooks/assets/useAssetPhotos';

type AssetPhotoViewerProps = {
  readonly asset: AssetSummary;
  /** An index into the `photos` of `useAssetPhotos`. Null closes the viewer. */
  readonly openIndex: number | null;
  readonly onClose: () => void;
};

export function AssetPhotoViewer({ asset, ...viewerProps }: AssetPhotoViewerProps): ReactElement {
  const { photos, coverId, setCover, removePhoto } = useAssetPhotos(asset);
  const isEditable = isAssetEditable(asset);

  return (
    <PhotoViewer
      {...viewerProps}
      photos={photos}
      coverId={coverId}
      onCoverChange={isEditable ? (photoId) => void setCover(photoId) : undefined}
      onRemove={isEditable ? (photoId) => void removePhoto(photoId) : undefined}
    />
  );
}
