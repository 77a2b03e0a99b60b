import type { ReactElement } from 'react';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { IconTile, TILE_SIZES } from '@/components/ui/IconTile';
import type { AssetSummary } from '@/db/assets/asset-summaries';

type AssetThumbnailProps = {
  readonly asset: Pick<AssetSummary, 'thumbnail_photo_id' | 'category_icon'>;
  readonly size?: keyof typeof TILE_SIZES;
};

/** The cover photo, or the category's icon while there is none to show. */
export function AssetThumbnail({ asset, size = 'large' }: AssetThumbnailProps): ReactElement {
  const iconTile = <IconTile icon={getCategoryIcon(asset.category_icon)} size={size} />;
  if (asset.thumbnail_photo_id === null) return iconTile;
  const width = TILE_SIZES[size];
  return (
    <PhotoImage
      photoId={asset.thumbnail_photo_id}
      fallback={iconTile}
      style={{ width, height: width, borderRadius: width * 0.28 }}
    />
  );
}
