import type { Location } from '@/domain/rows';

type TreeLocation = Pick<Location, 'id' | 'name' | 'parent_id'> & { asset_count: number };

export type LocationNode<Item extends TreeLocation> = Item & {
  /** From the root down to the parent. */
  ancestors: readonly Item[];
  childCount: number;
  /** Includes the descendants. */
  totalAssetCount: number;
};

/** Lists each location before its descendants. One whose parent is not in `locations` is a root. */
export function buildLocationTree<Item extends TreeLocation>(
  locations: readonly Item[],
): LocationNode<Item>[] {
  const roots: Item[] = [];
  const childrenById = new Map(locations.map(({ id }) => [id, [] as Item[]]));
  for (const location of locations) (childrenById.get(location.parent_id ?? '') ?? roots).push(location);

  const nodes: LocationNode<Item>[] = [];
  function addSubtree(location: Item, ancestors: readonly Item[]): number {
    const children = childrenById.get(location.id) ?? [];
    const node = {
      ...location,
      ancestors,
      childCount: children.length,
      totalAssetCount: location.asset_count,
    };
    nodes.push(node);
    const path = [...ancestors, location];
    for (const child of children) node.totalAssetCount += addSubtree(child, path);
    return node.totalAssetCount;
  }
  roots.forEach((root) => addSubtree(root, []));
  return nodes;
}
