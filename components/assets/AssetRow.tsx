import type { ReactElement } from 'react';

import { AssetStatusPill } from '@/components/assets/AssetStatusPill';
import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import type { TILE_SIZES } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { AssetSummary } from '@/db/assets/asset-summaries';

type AssetRowProps = Partial<ListRowProps> & {
  readonly asset: AssetSummary;
  readonly thumbnailSize?: keyof typeof TILE_SIZES;
};

/** A `ListRow` with the picture, code, holder or location, status and sync state. Any row prop replaces its default. */
export function AssetRow({ asset, thumbnailSize, children, ...rowProps }: AssetRowProps): ReactElement {
  return (
    <ListRow
      title={asset.description}
      code={asset.code}
      subtitle={asset.holder_name ?? asset.location_name}
      subtitleLineCount={2}
      leading={<AssetThumbnail asset={asset} size={thumbnailSize} />}
      badge={<AssetStatusPill asset={asset} />}
      {...rowProps}
    >
      {children === undefined ? <SyncStatePill recordId={asset.id} /> : children}
    </ListRow>
  );
}
