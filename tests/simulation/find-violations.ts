import { IS_PRESENT } from '@/db/locations/location-contents';
import { listPhotoUploads } from '@/db/photos/photo-uploads';
import { queryDatabase } from '@/dev/server/postgres';
import { TABLE_NAMES } from '@/domain/rows';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { TestDevice } from '@/tests/support/test-device';

import type { SimulatedDevice } from './simulated-device';

/** Each query selects the ids that break its rule. */
const SERVER_RULES = {
  'asset has more than one open check-out': `
    SELECT asset_id AS id FROM movements GROUP BY asset_id
    HAVING count(*) FILTER (WHERE kind = 'check_out' AND NOT is_transfer) - count(*) FILTER (WHERE kind = 'check_in') > 1
        OR bool_or(kind = 'check_out' AND NOT is_transfer AND from_user_id IS NOT NULL)`,
  'asset status disagrees with its check-out': `
    SELECT id FROM assets WHERE status != 'missing' AND (status = 'checked_out') != (checked_out_at IS NOT NULL)`,
  'asset refers to a deleted custody movement': `
    SELECT id FROM assets WHERE custody_movement_id NOT IN (SELECT id FROM movements)`,
  'balance differs from its ledger': `
    SELECT item_id AS id FROM stock_balances
    FULL JOIN (SELECT item_id, location_id, sum(qty_change) AS total FROM stock_transactions GROUP BY 1, 2) AS ledger
      USING (item_id, location_id)
    WHERE coalesce(quantity, 0) != coalesce(total, 0) OR quantity < 0`,
};

/** A query for the current rows of each derived table on a device, and one for the rows that it must hold. */
const DERIVED_TABLES = {
  asset_list: ['SELECT * FROM asset_list', 'SELECT * FROM asset_list_source'],
  asset_counts: [
    'SELECT * FROM asset_counts WHERE asset_count != 0',
    'SELECT status, condition, category_rowid, count(*) FROM asset_list_source GROUP BY 1, 2, 3',
  ],
  location_asset_counts: [
    'SELECT * FROM location_asset_counts WHERE asset_count != 0',
    `SELECT locations.rowid, count(*) FROM assets JOIN locations ON locations.id = location_id
     WHERE ${IS_PRESENT} GROUP BY 1`,
  ],
};

async function selectIds(databaseUrl: string, sql: string): Promise<Set<string>> {
  return new Set((await queryDatabase<{ id: string }>(databaseUrl, sql)).map(({ id }) => id));
}

async function findLostWork(
  device: SimulatedDevice,
  appliedIds: Set<string>,
  photoIds: Set<string>,
): Promise<string[]> {
  const uploads = await device.app.account.database.read(listPhotoUploads);
  const failedIds = new Set(uploads.filter(({ state }) => state === 'failed').map(({ id }) => id));
  const { savedChangeIds, savedPhotoIds, discardedIds } = device;
  return [
    ...(await device.app.listPendingChanges()).map(
      ({ type, state }) => `queue did not drain: ${type} is ${state}`,
    ),
    ...[...savedChangeIds]
      .filter((id) => !appliedIds.has(id) && !discardedIds.has(id))
      .map((id) => `change was lost: ${id}`),
    ...[...discardedIds]
      .filter((id) => appliedIds.has(id))
      .map((id) => `change was applied and also refused: ${id}`),
    ...[...savedPhotoIds]
      .filter((id) => !photoIds.has(id) && !discardedIds.has(id) && !failedIds.has(id))
      .map((id) => `photo was lost: ${id}`),
  ];
}

/** Compares the device with a new download by the same user. */
async function findDifferences(device: SimulatedDevice): Promise<string[]> {
  const newDevice = await TestDevice.signIn(device.credentials);
  const differences: string[] = [];
  for (const table of TABLE_NAMES) {
    const encodeRows = async (source: TestDevice): Promise<Set<string>> =>
      new Set((await source.findRows(table)).map((row) => JSON.stringify(row)));
    const [deviceRows, serverRows] = await Promise.all([encodeRows(device.app), encodeRows(newDevice)]);
    for (const row of deviceRows)
      if (!serverRows.has(row)) differences.push(`device differs from server: extra ${table} ${row}`);
    for (const row of serverRows)
      if (!deviceRows.has(row)) differences.push(`device differs from server: missing ${table} ${row}`);
  }
  await newDevice.session.signOut();
  return differences;
}

async function findStaleTables({ app }: SimulatedDevice): Promise<string[]> {
  const { database } = app.account;
  await database.write(completeAssetIndex);
  const violations: string[] = [];
  for (const [table, [actualSql, expectedSql]] of Object.entries(DERIVED_TABLES)) {
    const difference = await database.read((reader) =>
      reader.selectRow(
        `SELECT * FROM (${actualSql} EXCEPT ${expectedSql}) UNION ALL SELECT * FROM (${expectedSql} EXCEPT ${actualSql})`,
      ),
    );
    if (difference) violations.push(`${table} differs from its source: ${JSON.stringify(difference)}`);
  }
  return violations;
}

/** `databaseUrl` holds no organisation but the simulated one. */
export async function findViolations(
  databaseUrl: string,
  devices: readonly SimulatedDevice[],
): Promise<string[]> {
  const appliedIds = await selectIds(databaseUrl, 'SELECT id FROM applied_changes');
  const photoIds = await selectIds(
    databaseUrl,
    "SELECT id FROM photos UNION SELECT record_id FROM tombstones WHERE table_name = 'photos'",
  );
  const violations: string[][] = [];
  for (const [rule, sql] of Object.entries(SERVER_RULES)) {
    violations.push([...(await selectIds(databaseUrl, sql))].map((id) => `${rule}: ${id}`));
  }
  for (const device of devices) {
    violations.push(
      await findLostWork(device, appliedIds, photoIds),
      await findDifferences(device),
      await findStaleTables(device),
    );
  }
  return violations.flat();
}
