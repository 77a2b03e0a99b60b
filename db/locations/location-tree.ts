import type { Reader } from '@/db/database';
import { LIMITS } from '@/domain/limits';
import type { Location } from '@/domain/rows';

/** For `location_id IN ${LOCATION_SUBTREE}` with one location id as the parameter: it and its descendants. */
export const LOCATION_SUBTREE = `(
  WITH RECURSIVE subtree (id) AS (
    SELECT ? UNION SELECT locations.id FROM locations JOIN subtree ON locations.parent_id = subtree.id
  )
  SELECT id FROM subtree
)`;

export async function listSubtreeIds(reader: Reader, locationId: string): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(`SELECT id FROM ${LOCATION_SUBTREE}`, [locationId]);
  return rows.map(({ id }) => id);
}

/** The location, then its parent, up to the root. Empty when `locationId` is not on the device. */
export function listLocationAncestry(reader: Reader, locationId: string): Promise<Location[]> {
  // The depth bound ends the walk when a pending move and a pulled one form a cycle.
  return reader.selectRows(
    `WITH RECURSIVE ancestry (id, depth) AS (
       SELECT ?, 1
       UNION ALL
       SELECT parent_id, depth + 1 FROM locations JOIN ancestry USING (id) WHERE depth < ${LIMITS.locationDepth}
     )
     SELECT locations.* FROM ancestry JOIN locations USING (id) ORDER BY depth`,
    [locationId],
  );
}

export const PATH_SEPARATOR = ' › ';

/** "Civic centre › Floor 2 › Room 12" for an `ancestry` that starts with Room 12. */
export function formatLocationPath(ancestry: readonly Pick<Location, 'name'>[]): string {
  return ancestry
    .map(({ name }) => name)
    .reverse()
    .join(PATH_SEPARATOR);
}

export async function getLocationPath(reader: Reader, locationId: string): Promise<string> {
  return formatLocationPath(await listLocationAncestry(reader, locationId));
}
