import { findRow } from '@/db/rows';
import type { Asset, Schemas } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetInsert, buildCategoryInsert, buildLocationInsert } from '@/tests/support/build-changes';

/** Queues an asset with a category and a location of its own, and resolves to its row. */
export async function queueAsset(
  account: Account,
  values: Partial<Schemas['AssetInsert']> = {},
): Promise<Asset> {
  const category = buildCategoryInsert();
  const location = buildLocationInsert();
  const asset = buildAssetInsert({
    category_id: category.record_id,
    location_id: location.record_id,
    ...values,
  });
  await account.queueChanges({ changes: [category, location, asset] });
  return (await account.database.read((reader) => findRow(reader, 'assets', asset.record_id))) as Asset;
}
