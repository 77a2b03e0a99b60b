function buildIsCounted(row: string): string {
  return `${row}.location_rowid IS NOT NULL AND ${row}.status NOT IN ('deleted', 'disposed')`;
}

export const LOCATION_COUNTS_MIGRATION = `
-- The rows of asset_list that are neither deleted nor disposed, counted by location without its descendants.
CREATE TABLE location_asset_counts (location_rowid INTEGER PRIMARY KEY, asset_count INTEGER NOT NULL);

INSERT INTO location_asset_counts
SELECT location_rowid, count(*) FROM asset_list WHERE ${buildIsCounted('asset_list')} GROUP BY location_rowid;

CREATE TRIGGER location_asset_counts_after_insert AFTER INSERT ON asset_list WHEN ${buildIsCounted('new')}
BEGIN
  INSERT INTO location_asset_counts VALUES (new.location_rowid, 1)
  ON CONFLICT DO UPDATE SET asset_count = asset_count + 1;
END;

CREATE TRIGGER location_asset_counts_after_delete AFTER DELETE ON asset_list WHEN ${buildIsCounted('old')}
BEGIN
  UPDATE location_asset_counts SET asset_count = asset_count - 1 WHERE location_rowid = old.location_rowid;
END;
`;
