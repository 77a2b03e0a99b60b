import type { Reader } from '@/db/database';

/** The conditions below select from this. */
export const ITEM_SOURCE =
  'verification_items AS items JOIN verification_runs AS runs ON runs.id = items.run_id';

/** Where an item is listed. It is the expression of the index `verification_items_by_room`. */
export const ITEM_ROOM_ID = 'coalesce(items.found_location_id, items.registered_location_id)';

/** What submitting or closing the run would decide now: `isAccountedFor` in SQL. A closed run keeps its results. */
export const IS_ACCOUNTED = `(
  items.result = 'accounted_elsewhere'
  OR items.result IN ('pending', 'missing') AND runs.status <> 'closed' AND EXISTS (
    SELECT 1 FROM assets WHERE assets.id = items.asset_id AND CASE
      WHEN assets.deleted_at IS NOT NULL THEN true
      WHEN assets.status = 'missing' THEN false
      WHEN assets.last_verified_at > runs.created_at THEN true
      WHEN runs.includes_checked_out AND assets.checked_out_at <= runs.created_at
        AND assets.location_id = items.registered_location_id THEN false
      ELSE assets.custody_movement_id <> items.custody_movement_id
    END
  )
)`;

export const PHOTO_COUNT = `(
  (SELECT count(*) FROM photos WHERE parent_id = items.id)
  + (
    SELECT count(*) FROM photo_uploads
    WHERE parent_id = items.id AND +state <> 'confirmed' AND id NOT IN (SELECT id FROM photos)
  )
)`;

const IS_SEEN = "items.result IN ('found', 'unexpected')";

export const GROUP_CONDITIONS = {
  // Naming every result lets the room follow it in `verification_items_by_room`.
  anyResult: "items.result IN ('pending', 'missing', 'accounted_elsewhere', 'found', 'unexpected')",
  missing: "items.result IN ('pending', 'missing')",
  found: "items.result = 'found'",
  unexpected: "items.result = 'unexpected'",
  unaccounted: `items.result IN ('pending', 'missing') AND NOT ${IS_ACCOUNTED}`,
  accounted: `items.result IN ('pending', 'missing', 'accounted_elsewhere') AND ${IS_ACCOUNTED}`,
  conditionChanged: `${IS_SEEN} AND items.condition <> items.previous_condition`,
  misplaced: `${IS_SEEN} AND items.found_location_id <> items.registered_location_id`,
  foundManually: `${IS_SEEN} AND NOT items.is_scanned`,
  annotated: `${IS_SEEN} AND (items.note <> '' OR ${PHOTO_COUNT} > 0)`,
};

export type ItemGroup = keyof typeof GROUP_CONDITIONS;

export type GroupCounts = Record<ItemGroup, number>;

/** Reads every item of the run. Use `findRun` for progress. */
export async function countItemGroups(reader: Reader, runId: string): Promise<GroupCounts> {
  // Counting `unaccounted` by its condition would read the asset of each unscanned item a second time.
  const columns = Object.entries(GROUP_CONDITIONS)
    .filter(([group]) => group !== 'unaccounted')
    .map(([group, condition]) => `count(*) FILTER (WHERE ${condition}) AS ${group}`);
  const counts = await reader.selectRow<GroupCounts>(
    `SELECT *, anyResult - found - unexpected - accounted AS unaccounted
     FROM (SELECT ${columns.join(', ')} FROM ${ITEM_SOURCE} WHERE items.run_id = ?)`,
    [runId],
  );
  return counts as GroupCounts;
}
