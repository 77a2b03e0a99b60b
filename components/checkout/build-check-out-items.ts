import type { AssetSummary } from '@/db/assets/asset-summaries';
import type { CheckOutGrouping } from '@/db/checkout/open-check-outs';

export type CheckOutGroup = { type: 'person' | 'location'; id: string; name: string | null };

export type CheckOutItem =
  CheckOutGroup | { type: 'asset'; id: string; asset: AssetSummary; isFirst: boolean; isLast: boolean };

function getGroup(asset: AssetSummary, grouping: CheckOutGrouping): CheckOutGroup | null {
  if (grouping === 'dueDate') return null;
  return grouping === 'person' && asset.holder_user_id !== null
    ? { type: 'person', id: asset.holder_user_id, name: asset.holder_name }
    : { type: 'location', id: asset.location_id, name: asset.location_name };
}

/** Puts a heading before each run of `assets` that has the same holder or location. */
export function buildCheckOutItems(
  assets: readonly AssetSummary[],
  grouping: CheckOutGrouping,
): CheckOutItem[] {
  const groups = assets.map((asset) => getGroup(asset, grouping));
  return assets.flatMap((asset, index) => {
    const group = groups[index];
    const isFirst = index === 0 || groups[index - 1]?.id !== group?.id;
    const isLast = index === assets.length - 1 || groups[index + 1]?.id !== group?.id;
    const item: CheckOutItem = { type: 'asset', id: asset.id, asset, isFirst, isLast };
    return isFirst && group ? [group, item] : [item];
  });
}
