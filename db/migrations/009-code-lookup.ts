/**
 * SQL for a code key without punctuation and zeros. All keys that one lookup can match, exactly or nearly, share this
 * value with a few others, so one index serves every step. A query must repeat the expression to use the index.
 */
export function buildCoarseKeySql(keySql: string): string {
  return [...'0-_./:,#* '].reduce((sql, character) => `replace(${sql}, '${character}', '')`, keySql);
}

const INSERT_NEW_KEYS = `
  INSERT INTO asset_alternate_keys (coarse_key, asset_id)
  SELECT DISTINCT ${buildCoarseKeySql('value')}, new.id FROM json_each(new.alternate_keys);`;

const DELETE_OLD_KEYS = `
  DELETE FROM asset_alternate_keys
  WHERE coarse_key IN (SELECT ${buildCoarseKeySql('value')} FROM json_each(old.alternate_keys)) AND asset_id = old.id;`;

export const CODE_LOOKUP_MIGRATION = `
CREATE INDEX assets_by_coarse_key ON assets (${buildCoarseKeySql('code_key')});
CREATE INDEX stock_items_by_coarse_key ON stock_items (${buildCoarseKeySql('code_key')});

CREATE TABLE asset_alternate_keys (
  coarse_key TEXT NOT NULL,
  asset_id TEXT NOT NULL,
  PRIMARY KEY (coarse_key, asset_id)
) WITHOUT ROWID;

CREATE TRIGGER asset_alternate_keys_insert AFTER INSERT ON assets WHEN new.alternate_keys <> '[]'
BEGIN ${INSERT_NEW_KEYS} END;

CREATE TRIGGER asset_alternate_keys_update AFTER UPDATE OF alternate_keys ON assets
WHEN new.alternate_keys <> old.alternate_keys
BEGIN ${DELETE_OLD_KEYS} ${INSERT_NEW_KEYS} END;

CREATE TRIGGER asset_alternate_keys_delete AFTER DELETE ON assets WHEN old.alternate_keys <> '[]'
BEGIN ${DELETE_OLD_KEYS} END;
`;
