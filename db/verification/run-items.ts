import { listAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import type { Reader } from '@/db/database';
import { PATH_SEPARATOR } from '@/db/locations/location-tree';
import { JSON_ARRAY, type Page } from '@/db/rows';
import {
  GROUP_CONDITIONS,
  IS_ACCOUNTED,
  ITEM_ROOM_ID,
  ITEM_SOURCE,
  PHOTO_COUNT,
  type ItemGroup,
} from '@/db/verification/item-groups';
import { parseSearch } from '@/domain/assets/parse-search';
import type { VerificationItem } from '@/domain/rows';
import type { SqlValue } from '@/services/services';
import { foldText } from '@/utils/matches-search';
import { sortNaturally } from '@/utils/search-index';

type ItemRow = VerificationItem & {
  room_id: string;
  registered_room_name: string | null;
  found_room_name: string | null;
  user_name: string | null;
  is_accounted: boolean;
  photo_count: number;
};

export type RunItem = ItemRow & { asset: AssetSummary };

/** `room_path` is null while the room has not arrived. */
export type ListedRunItem = RunItem & { room_path: string | null };

export type ItemQuery = { runId: string; group: ItemGroup; searchText: string };

export type Room = { id: string; path: string | null; item_count: number };
type Filter = { sql: string; parameters: SqlValue[] };

const ITEM_COLUMNS = `
  items.*,
  ${ITEM_ROOM_ID} AS room_id,
  (SELECT name FROM locations WHERE id = items.registered_location_id) AS registered_room_name,
  (SELECT name FROM locations WHERE id = items.found_location_id) AS found_room_name,
  (SELECT display_name FROM user_profiles WHERE id = items.by_user_id) AS user_name,
  ${IS_ACCOUNTED} AS is_accounted,
  ${PHOTO_COUNT} AS photo_count`;

const ITEM_CODE_KEY = '(SELECT code_key FROM assets WHERE id = items.asset_id)';

async function attachAssets(reader: Reader, rows: readonly ItemRow[]): Promise<RunItem[]> {
  const assets = await listAssetSummaries(
    reader,
    rows.map(({ asset_id }) => asset_id),
  );
  return rows.flatMap((row) => {
    const asset = assets.find(({ id }) => id === row.asset_id);
    return asset === undefined ? [] : { ...row, asset };
  });
}

async function listItemsByIds(reader: Reader, itemIds: readonly string[]): Promise<RunItem[]> {
  const rows = await reader.selectRows<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM ${ITEM_SOURCE} WHERE items.id IN ${JSON_ARRAY} ORDER BY ${ITEM_CODE_KEY}`,
    [JSON.stringify(itemIds)],
  );
  return attachAssets(reader, rows);
}

export async function findRunItem(reader: Reader, itemId: string): Promise<RunItem | null> {
  return (await listItemsByIds(reader, [itemId]))[0] ?? null;
}

function buildFilter({ runId, group, searchText }: ItemQuery): Filter {
  const { matchExpression, substrings } = parseSearch(searchText);
  const assetConditions = [
    ...(matchExpression === null
      ? []
      : ['rowid IN (SELECT rowid FROM asset_search WHERE asset_search MATCH ?)']),
    ...substrings.map(() => 'instr(description, ?)'),
  ];
  const searchSql =
    assetConditions.length === 0
      ? ''
      : `AND items.asset_id IN (SELECT id FROM assets WHERE ${assetConditions.join(' AND ')})`;
  return {
    sql: `items.run_id = ? AND ${GROUP_CONDITIONS[group]} ${searchSql}`,
    parameters: [runId, ...(matchExpression === null ? [] : [matchExpression]), ...substrings],
  };
}

/** A path names the room's parent only when that is inside the run, which tells equally named rooms apart. */
async function listRooms(reader: Reader, filter: Filter): Promise<Room[]> {
  const rooms = await reader.selectRows<Room>(
    `SELECT counts.id, item_count,
       iif(root_id IN (room.id, room.parent_id), room.name, concat(parent.name || '${PATH_SEPARATOR}', room.name)) AS path
     FROM (
       SELECT ${ITEM_ROOM_ID} AS id, runs.location_id AS root_id, count(*) AS item_count
       FROM ${ITEM_SOURCE} WHERE ${filter.sql} GROUP BY 1
     ) AS counts
     LEFT JOIN locations AS room ON room.id = counts.id
     LEFT JOIN locations AS parent ON parent.id = room.parent_id`,
    filter.parameters,
  );
  return sortNaturally(rooms, ({ path }) => foldText(path ?? ''));
}

/** Lists by room, then by code. Only the items of the rooms that the page reaches are sorted. */
export async function listRunItems(
  reader: Reader,
  query: ItemQuery,
  { limit, offset }: Page,
): Promise<ListedRunItem[]> {
  const filter = buildFilter(query);
  const pageRooms: Room[] = [];
  let skippedCount = 0;
  let endIndex = 0;
  for (const room of await listRooms(reader, filter)) {
    if (endIndex >= offset + limit) break;
    endIndex += room.item_count;
    if (endIndex <= offset) skippedCount = endIndex;
    else pageRooms.push(room);
  }

  const roomIdsJson = JSON.stringify(pageRooms.map(({ id }) => id));
  const rows = await reader.selectRows<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM ${ITEM_SOURCE}
     WHERE ${filter.sql} AND ${ITEM_ROOM_ID} IN ${JSON_ARRAY}
     ORDER BY instr(?, room_id), ${ITEM_CODE_KEY}, items.id
     LIMIT ? OFFSET ?`,
    [...filter.parameters, roomIdsJson, roomIdsJson, limit, offset - skippedCount],
  );
  return (await attachAssets(reader, rows)).map((item) => ({
    ...item,
    room_path: pageRooms.find(({ id }) => id === item.room_id)?.path || null,
  }));
}

/** The rooms in which the run still expects assets. */
export function listRemainingRooms(reader: Reader, runId: string): Promise<Room[]> {
  return listRooms(reader, buildFilter({ runId, group: 'unaccounted', searchText: '' }));
}

/** This query follows every scan, so it reads no more of a large room than this. */
export const MAX_REMAINING_COUNT = 200;

/** The assets that the run still expects in a room: how many, up to `MAX_REMAINING_COUNT`, and the first `limit`. */
export async function listRemainingItems(
  reader: Reader,
  runId: string,
  roomId: string,
  limit: number,
): Promise<{ itemCount: number; items: RunItem[] }> {
  const remainingItems = await reader.selectRows<{ id: string }>(
    `SELECT id FROM (
       SELECT items.id, ${ITEM_CODE_KEY} AS code_key FROM ${ITEM_SOURCE}
       WHERE items.run_id = ? AND ${GROUP_CONDITIONS.unaccounted} AND ${ITEM_ROOM_ID} = ?
       LIMIT ${MAX_REMAINING_COUNT}
     )
     ORDER BY code_key`,
    [runId, roomId],
  );
  const itemIds = remainingItems.slice(0, limit).map(({ id }) => id);
  return { itemCount: remainingItems.length, items: await listItemsByIds(reader, itemIds) };
}

/** The photos that go when the scan of `userId` is undone: that user's, and those that this device has yet to upload. */
export async function listScanPhotoIds(
  reader: Reader,
  itemId: string,
  userId: string | null,
): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM photos WHERE parent_id = ? AND by_user_id = ?
     UNION SELECT id FROM photo_uploads WHERE parent_id = ? AND +state <> 'confirmed'`,
    [itemId, userId, itemId],
  );
  return rows.map(({ id }) => id);
}
