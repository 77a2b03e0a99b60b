import type { Reader } from '@/db/database';
import { buildCoarseKeySql } from '@/db/migrations/009-code-lookup';
import { findRow } from '@/db/rows';
import { normaliseCode } from '@/domain/assets/normalise-code';
import type { Asset, Location, StockItem } from '@/domain/rows';
import {
  listKeyGroups,
  parseLocationLabel,
  selectMatches,
  selectNearMatches,
} from '@/domain/scan/match-code';

type MatchRows = { asset: Asset; stock_item: StockItem; location: Location };

export type MatchKind = keyof MatchRows;

export type CodeMatch<Kind extends MatchKind = MatchKind> = {
  [Key in Kind]: { kind: Key; row: MatchRows[Key] };
}[Kind];

export type CodeLookup<Kind extends MatchKind = MatchKind> = {
  /** The scanned code, normalised. */
  code: string;
  /** More than one means that the user must choose. */
  matches: CodeMatch<Kind>[];
  /** Empty unless `matches` is. */
  nearMatches: CodeMatch<Kind>[];
};

const ALL_KINDS: readonly MatchKind[] = ['asset', 'stock_item', 'location'];
const COARSE_KEYS = `(SELECT ${buildCoarseKeySql('value')} FROM json_each(?))`;

function listAssetCandidates(reader: Reader, keysJson: string): Promise<Asset[]> {
  return reader.selectRows(
    `SELECT * FROM assets
     WHERE (
       ${buildCoarseKeySql('code_key')} IN ${COARSE_KEYS}
       OR id IN (SELECT asset_id FROM asset_alternate_keys WHERE coarse_key IN ${COARSE_KEYS})
     )`,
    [keysJson, keysJson],
  );
}

function listStockItemCandidates(reader: Reader, keysJson: string): Promise<StockItem[]> {
  return reader.selectRows(
    `SELECT * FROM stock_items WHERE ${buildCoarseKeySql('code_key')} IN ${COARSE_KEYS}`,
    [keysJson],
  );
}

/** The label of a merged location stands for the location that replaced it. */
async function findLabelledLocation(reader: Reader, id: string): Promise<Location | null> {
  const location = await findRow(reader, 'locations', id);
  return location?.merged_into_id ? findLabelledLocation(reader, location.merged_into_id) : location;
}

async function lookUpAnyKind(reader: Reader, code: string, kinds: readonly MatchKind[]): Promise<CodeLookup> {
  const locationId = parseLocationLabel(code);
  if (locationId !== null) {
    const row = kinds.includes('location') ? await findLabelledLocation(reader, locationId) : null;
    return { code, matches: row ? [{ kind: 'location', row }] : [], nearMatches: [] };
  }

  const keysJson = JSON.stringify(listKeyGroups(code).flat());
  const assets = kinds.includes('asset') ? await listAssetCandidates(reader, keysJson) : [];
  const stockItems = kinds.includes('stock_item') ? await listStockItemCandidates(reader, keysJson) : [];
  const candidates = [...assets.filter(({ deleted_at }) => deleted_at === null), ...stockItems].sort(
    (first, second) => first.code_key.localeCompare(second.code_key),
  );
  const buildMatch = (row: Asset | StockItem): CodeMatch =>
    'alternate_keys' in row ? { kind: 'asset', row } : { kind: 'stock_item', row };

  const matches = selectMatches(code, candidates);
  const nearMatches = matches.length === 0 ? selectNearMatches(code, candidates) : [];
  return { code, matches: matches.map(buildMatch), nearMatches: nearMatches.map(buildMatch) };
}

/** Finds the records of `kinds` that a scanned or typed `code` stands for. It finds disposed assets, not deleted ones. */
export function lookUpCode<Kind extends MatchKind = MatchKind>(
  reader: Reader,
  code: string,
  kinds?: readonly Kind[],
): Promise<CodeLookup<Kind>> {
  return lookUpAnyKind(reader, normaliseCode(code), kinds ?? ALL_KINDS) as Promise<CodeLookup<Kind>>;
}
