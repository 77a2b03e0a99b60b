import type { Reader, Transaction } from '@/db/database';
import type { AssetSort } from '@/domain/assets/asset-query';

/** Small enough that a scan or a save never waits long for the database. */
const BATCH_SIZE = 2000;
const MAX_ROWID = '0x7FFFFFFFFFFFFFFF';
const FILTER_COLUMNS = ['status', 'condition', 'category_rowid', 'location_rowid', 'verified_time'];

/** The order of the index `asset_list_by_<sort>`. It is total, so every query plan splits pages at the same rows. */
export const LIST_ORDERS: Record<AssetSort, string> = {
  code: 'code_key, asset_rowid',
  description: 'description_key, code_key, asset_rowid',
  updated: 'updated_time DESC, code_key, asset_rowid',
  verified: 'verified_time, code_key, asset_rowid',
};

/** Each covers every filter. Creating them on the full table is several times faster than filling them row by row. */
const LIST_INDEXES = Object.entries({ ...LIST_ORDERS, location: 'location_rowid' }).map(([key, columns]) => ({
  name: `asset_list_by_${key}`,
  columns: [columns, ...FILTER_COLUMNS.filter((column) => !columns.includes(column))].join(', '),
}));

export async function isAssetIndexReady(reader: Reader): Promise<boolean> {
  return (await reader.selectRow('SELECT 1 FROM asset_index_state WHERE is_ready')) !== null;
}

/** `rowidTest` completes a condition on the asset's rowid. */
async function insertEntries(transaction: Transaction, rowidTest: string): Promise<void> {
  await transaction.execute(
    `INSERT INTO asset_list SELECT * FROM asset_list_source WHERE asset_rowid ${rowidTest}`,
  );
  await transaction.execute(
    `INSERT INTO asset_search (rowid, tokens) SELECT * FROM asset_search_source WHERE asset_rowid ${rowidTest}`,
  );
}

/**
 * Indexes the changed assets again, each once and in rowid order. Doing it in the triggers is several times slower:
 * FTS5 writes a new segment whenever a rowid is lower than the previous one.
 */
export async function refreshStaleAssets(transaction: Transaction): Promise<void> {
  if ((await transaction.selectRow('SELECT 1 FROM stale_assets LIMIT 1')) === null) return;
  const rowidTest = 'IN (SELECT asset_rowid FROM stale_assets)';
  await transaction.execute(`DELETE FROM asset_list WHERE asset_rowid ${rowidTest}`);
  await transaction.execute(`DELETE FROM asset_search WHERE rowid ${rowidTest}`);
  await insertEntries(transaction, rowidTest);
  await transaction.execute('DELETE FROM stale_assets');
}

/** Resolves to false when no asset is left. */
async function indexNextAssets(transaction: Transaction, batchSize: number): Promise<boolean> {
  const batch = await transaction.selectRow<{ first_rowid: number; last_rowid: number }>(
    `SELECT min(rowid) AS first_rowid, max(rowid) AS last_rowid
     FROM (
       SELECT rowid FROM assets WHERE rowid > (SELECT last_rowid FROM asset_index_progress) ORDER BY rowid LIMIT ?
     )
     HAVING count(*) > 0`,
    [batchSize],
  );
  if (batch === null) return false;
  await transaction.execute('UPDATE asset_index_progress SET last_rowid = ?', [batch.last_rowid]);
  await insertEntries(transaction, `BETWEEN ${batch.first_rowid} AND ${batch.last_rowid}`);
  return true;
}

/** Resolves to false when no index is missing. */
async function createNextListIndex(transaction: Transaction): Promise<boolean> {
  for (const { name, columns } of LIST_INDEXES) {
    if ((await transaction.selectRow('SELECT 1 FROM sqlite_schema WHERE name = ?', [name])) === null) {
      await transaction.execute(`CREATE INDEX ${name} ON asset_list (${columns})`);
      return true;
    }
  }
  return false;
}

/** Does one short step of building `asset_list` and `asset_search`. Resolves to whether they are complete. */
export async function runAssetIndexStep(transaction: Transaction, batchSize = BATCH_SIZE): Promise<boolean> {
  if ((await indexNextAssets(transaction, batchSize)) || (await createNextListIndex(transaction)))
    return false;
  await transaction.execute(`UPDATE asset_index_progress SET last_rowid = ${MAX_ROWID}`);
  await transaction.execute('UPDATE asset_index_state SET is_ready = 1');
  return true;
}

/** Empties the index and turns its triggers off, so that a new download runs at full speed. */
export async function resetAssetIndex(transaction: Transaction): Promise<void> {
  await transaction.execute('UPDATE asset_index_progress SET last_rowid = 0');
  await transaction.execute('UPDATE asset_index_state SET is_ready = 0');
  for (const { name } of LIST_INDEXES) await transaction.execute(`DROP INDEX IF EXISTS ${name}`);
  await transaction.execute('DELETE FROM stale_assets');
  await transaction.execute('DELETE FROM asset_list');
  await transaction.execute("INSERT INTO asset_search (asset_search) VALUES ('delete-all')");
}
