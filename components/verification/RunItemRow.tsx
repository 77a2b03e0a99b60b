import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { RunItem } from '@/db/verification/run-items';
import { isMisplaced, isMovedToFoundRoom } from '@/domain/verification/verification-item';

type RunItemRowProps = {
  readonly item: RunItem;
  /** Keeps the row's height when the scan syncs, so that the controls below it do not move under a finger. */
  readonly isSyncStateHidden?: boolean;
  readonly onPress?: () => void;
};

function ResultPill({ item }: { readonly item: RunItem }): ReactElement {
  const { t } = useTranslation('verification');
  if (item.is_accounted) return <Pill tone="info" label={t('item.accounted')} />;
  if (item.result === 'pending') return <Pill label={t('item.notScanned')} />;
  if (item.result === 'missing') return <Pill tone="warning" label={t('item.missing')} />;
  if (isMovedToFoundRoom(item, item.asset)) return <Pill tone="info" label={t('item.moved')} />;
  if (item.result === 'unexpected') return <Pill tone="warning" label={t('item.unexpected')} />;
  if (isMisplaced(item)) return <Pill tone="warning" label={t('item.misplaced')} />;
  return (
    <Pill tone="success" icon="checkmark" label={t(item.is_scanned ? 'item.found' : 'item.foundManually')} />
  );
}

export function RunItemRow({ item, isSyncStateHidden = false, onPress }: RunItemRowProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const condition = t(`common:conditions.${item.condition ?? item.asset.condition}`);
  const conditionText =
    item.previous_condition === null || item.previous_condition === item.condition
      ? condition
      : t('item.conditionChange', { from: t(`common:conditions.${item.previous_condition}`), to: condition });
  const annotations = [item.photo_count > 0 && t('item.photoCount', { count: item.photo_count }), item.note]
    .filter(Boolean)
    .join(' · ');

  return (
    <AssetRow
      asset={item.asset}
      subtitle={item.is_accounted ? (item.asset.holder_name ?? item.asset.location_name) : conditionText}
      badge={<ResultPill item={item} />}
      onPress={onPress}
    >
      {annotations !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {annotations}
        </Text>
      )}
      {!isSyncStateHidden && <SyncStatePill recordId={item.id} />}
    </AssetRow>
  );
}
