import type { Location } from '@/domain/rows';
import { sortDepthFirst } from '@/utils/sort-depth-first';

type TreeLocation = Pick<Location, 'id' | 'name' | 'parent_id'> & { asset_count: number };

export type LocationNode<Item extends TreeLocation> = Item & {
  /** From the root down to the parent. */
  ancestors: readonly LocationNode<Item>[];
  childCount: number;
  /** Includes the descendants. */
  totalAssetCount: number;
};

/** Lists each location before its descendants. One whose parent is not in `locations` is a root. */
export function buildLocationTree<Item extends TreeLocation>(
  locations: readonly Item[],
): LocationNode<Item>[] {
  const nodesById = new Map<string | null, LocationNode<Item>>();
  for (const location of sortDepthFirst(locations)) {
    const parent = nodesById.get(location.parent_id);
    const ancestors = parent ? [...parent.ancestors, parent] : [];
    if (parent) parent.childCount += 1;
    for (const ancestor of ancestors) ancestor.totalAssetCount += location.asset_count;
    const counts = { childCount: 0, totalAssetCount: location.asset_count };
    nodesById.set(location.id, Object.assign(counts, location, { ancestors }));
  }
  return [...nodesById.values()];
}
