import type { Reader } from '@/db/database';

/** The stores that can receive stock. */
export async function listStoreIds(reader: Reader): Promise<string[]> {
  const stores = await reader.selectRows<{ id: string }>(
    "SELECT id FROM locations WHERE kind = 'store' AND archived_at IS NULL AND merged_into_id IS NULL",
  );
  return stores.map(({ id }) => id);
}
