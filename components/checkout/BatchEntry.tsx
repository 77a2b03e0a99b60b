import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { MovementEntry } from '@/components/checkout/MovementEntry';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listAssetSummaries } from '@/db/assets/asset-summaries';
import type { BatchRecord } from '@/db/people/person-custody';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type BatchEntryProps = { readonly batch: BatchRecord; readonly isLast: boolean };

const COLLAPSED_ASSET_COUNT = 2;

/** A history entry that lists the assets which moved together. */
export function BatchEntry({ batch: { movement, assetIds }, isLast }: BatchEntryProps): ReactElement {
  const { t } = useTranslation('checkout');
  // The list recycles this component for other batches.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  // "Show 1 more" would take as much room as the asset that it hides.
  const isExpanded = expandedId === movement.id || assetIds.length <= COLLAPSED_ASSET_COUNT + 1;
  const shownIds = isExpanded ? assetIds : assetIds.slice(0, COLLAPSED_ASSET_COUNT);
  const hiddenCount = assetIds.length - shownIds.length;
  const assets = useDatabaseQuery(['assetSummaries', shownIds], (reader) =>
    listAssetSummaries(reader, shownIds),
  ).data;

  return (
    <MovementEntry movement={movement} isLast={isLast}>
      <ListGroup>
        {assets?.map((asset) => (
          <AssetRow
            key={asset.id}
            asset={asset}
            thumbnailSize="small"
            subtitle={null}
            badge={null}
            onPress={() => router.push(`/asset/${asset.id}`)}
          >
            {null}
          </AssetRow>
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('batch.showMore', { count: hiddenCount })}
            titleTone="brand"
            onPress={() => setExpandedId(movement.id)}
          />
        )}
      </ListGroup>
    </MovementEntry>
  );
}
