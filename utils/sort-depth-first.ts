/**
 * Lists each item before its descendants, and keeps the order of siblings. An item whose parent is not in `items` is
 * a root. A cycle, which a pending move and a pulled one can form, comes last.
 */
export function sortDepthFirst<Item extends { id: string; parent_id: string | null }>(
  items: readonly Item[],
): Item[] {
  const ids = new Set<string | null>(items.map(({ id }) => id));
  const childrenByParentId = new Map<string | null, Item[]>();
  for (const item of items) {
    const parentId = ids.has(item.parent_id) ? item.parent_id : null;
    const siblings = childrenByParentId.get(parentId);
    if (siblings) siblings.push(item);
    else childrenByParentId.set(parentId, [item]);
  }

  const sortedItems = new Set<Item>();
  function addSubtree(item: Item): void {
    if (sortedItems.has(item)) return;
    sortedItems.add(item);
    childrenByParentId.get(item.id)?.forEach(addSubtree);
  }
  childrenByParentId.get(null)?.forEach(addSubtree);
  if (sortedItems.size < items.length) items.forEach(addSubtree);
  return [...sortedItems];
}
