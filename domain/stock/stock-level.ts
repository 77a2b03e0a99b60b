export type StockLevel = 'in_stock' | 'low' | 'out';

/** A `reorderLevel` of zero means that the item has none, so it is never low. */
export function getStockLevel(quantity: number, reorderLevel: number): StockLevel {
  if (quantity === 0) return 'out';
  return quantity <= reorderLevel ? 'low' : 'in_stock';
}
