import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useIsCompact } from '@/hooks/useIsCompact';

type BatchSummaryProps = { readonly editor: MovementEditor; readonly onPress: () => void };

const LISTED_CODE_COUNT = 3;
const MAX_SUMMARISED_DESCRIPTION_LENGTH = 28;

/** The scanned assets in one row, which leads back to the list. */
export function BatchSummary({
  editor: { entries, eligibleEntries },
  onPress,
}: BatchSummaryProps): ReactElement {
  const { t } = useTranslation('checkout');
  const isCompact = useIsCompact();
  const assets = eligibleEntries.map(({ asset }) => asset);
  const [firstAsset] = assets;
  const skippedCount = entries.length - assets.length;
  const codes = assets.slice(0, LISTED_CODE_COUNT).map(({ code }) => code);

  function getTitle(): string {
    if (firstAsset === undefined) return t('batch.noneEligible');
    const { description } = firstAsset;
    if (assets.length === 1) return description;
    // A narrow row or a long description would cut the number off the end.
    if (isCompact || description.length > MAX_SUMMARISED_DESCRIPTION_LENGTH)
      return t('location.assetCount', { count: assets.length });
    return t('batch.summary', { description, count: assets.length - 1 });
  }

  return (
    <ListGroup>
      <ListRow
        title={getTitle()}
        code={codes.join(', ') + (assets.length > codes.length ? '…' : '')}
        leading={firstAsset && <AssetThumbnail asset={firstAsset} size="medium" />}
        hasChevron
        onPress={onPress}
      >
        {skippedCount > 0 && (
          <Text variant="caption" tone="warning">
            {t('batch.skipped', { count: skippedCount })}
          </Text>
        )}
      </ListRow>
    </ListGroup>
  );
}
