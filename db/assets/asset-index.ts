import type { Reader, Transaction } from '@/db/database';

/** Small enough that a scan or a save never waits noticeably for the database. */
const BATCH_SIZE = 2000;
const MAX_ROWID = '0x7FFFFFFFFFFFFFFF';

export async function isAssetIndexReady(reader: Reader): Promise<boolean> {
  return (await reader.selectRow('SELECT 1 FROM asset_index_state WHERE is_ready')) !== null;
}

/** Adds the next `batchSize` assets to `asset_list` and `asset_search`. Resolves to whether the index is complete. */
export async function indexNextAssets(transaction: Transaction, batchSize = BATCH_SIZE): Promise<boolean> {
  const batch = await transaction.selectRow<{ first_rowid: number; last_rowid: number; row_count: number }>(
    `SELECT min(rowid) AS first_rowid, max(rowid) AS last_rowid, count(*) AS row_count
     FROM (
       SELECT rowid FROM assets WHERE rowid > (SELECT last_rowid FROM asset_index_progress) ORDER BY rowid LIMIT ?
     )
     HAVING row_count > 0`,
    [batchSize],
  );
  if (batch !== null) {
    const range = [batch.first_rowid, batch.last_rowid];
    await transaction.execute(
      'INSERT INTO asset_list SELECT * FROM asset_list_source WHERE asset_rowid BETWEEN ? AND ?',
      range,
    );
    await transaction.execute(
      'INSERT INTO asset_search (rowid, tokens) SELECT * FROM asset_search_source WHERE asset_rowid BETWEEN ? AND ?',
      range,
    );
  }
  if (batch?.row_count === batchSize) {
    await transaction.execute('UPDATE asset_index_progress SET last_rowid = ?', [batch.last_rowid]);
    return false;
  }
  await transaction.execute(`UPDATE asset_index_progress SET last_rowid = ${MAX_ROWID}`);
  await transaction.execute('UPDATE asset_index_state SET is_ready = 1');
  return true;
}

/** Empties the index and turns its triggers off, so that a new download runs at full speed. */
export async function resetAssetIndex(transaction: Transaction): Promise<void> {
  await transaction.execute('UPDATE asset_index_progress SET last_rowid = 0');
  await transaction.execute('UPDATE asset_index_state SET is_ready = 0');
  await transaction.execute('DELETE FROM asset_list');
  await transaction.execute("INSERT INTO asset_search (asset_search) VALUES ('delete-all')");
}
