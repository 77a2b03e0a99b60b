import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AssetRow } from '@/components/assets/AssetRow';
import { Pill } from '@/components/ui/Pill';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { useDueStatus } from '@/hooks/checkout/useDueStatus';

type CheckOutRowProps = {
  readonly asset: AssetSummary;
  /** Set when the page or the section already names the holder. */
  readonly isHolderHidden?: boolean;
  readonly thumbnailSize?: 'medium';
};

/** A checked-out asset with its due date. It opens the asset. */
export function CheckOutRow({
  asset,
  isHolderHidden = false,
  thumbnailSize,
}: CheckOutRowProps): ReactElement {
  const dueStatus = useDueStatus(asset.due_at);
  return (
    <AssetRow
      asset={asset}
      thumbnailSize={thumbnailSize}
      subtitle={isHolderHidden ? null : (asset.holder_name ?? asset.location_name)}
      badge={<Pill {...dueStatus} />}
      onPress={() => router.push(`/asset/${asset.id}`)}
    />
  );
}
