import { isAssetIndexReady } from '@/db/assets/asset-index';
import type { Reader } from '@/db/database';
import { IS_PRESENT } from '@/db/locations/location-contents';
import type { Person } from '@/db/people/person-options';
import type { Category, Location, Row, UserProfile } from '@/domain/rows';
import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

export type ManagedPerson = Person & Pick<UserProfile, 'active'> & SearchKeys;
/** `asset_count` excludes the descendants. */
export type ManagedLocation = Location & SearchKeys & { asset_count: number };
export type ManagedCategory = Category & SearchKeys & { asset_count: number };
export type ManagedCostCentre = Row<'cost_centres'> & SearchKeys;

function sortByName<Item extends { name: string }>(rows: readonly Item[]): (Item & SearchKeys)[] {
  const items = rows.map((row) => Object.assign(row, buildSearchKeys(row.name, '')));
  return sortNaturally(items, ({ nameKey }) => nameKey);
}

export async function listManagedPeople(reader: Reader): Promise<ManagedPerson[]> {
  const profiles = await reader.selectRows<Omit<ManagedPerson, keyof SearchKeys>>(
    'SELECT id, display_name, email, staff_number, role, active FROM user_profiles WHERE merged_into_id IS NULL',
  );
  const people = profiles.map((profile) =>
    Object.assign(
      profile,
      buildSearchKeys(profile.display_name, [profile.staff_number, profile.email].join(' ')),
    ),
  );
  return sortNaturally(people, ({ nameKey }) => nameKey);
}

export async function listManagedLocations(reader: Reader): Promise<ManagedLocation[]> {
  return sortByName(
    await reader.selectRows<Location & { asset_count: number }>(
      `SELECT *, (SELECT count(*) FROM assets WHERE location_id = locations.id AND ${IS_PRESENT}) AS asset_count
       FROM locations WHERE merged_into_id IS NULL`,
    ),
  );
}

export async function listManagedCategories(reader: Reader): Promise<ManagedCategory[]> {
  const countsSql = (await isAssetIndexReady(reader))
    ? `SELECT categories.id AS category_id, sum(asset_count) AS asset_count
       FROM asset_counts JOIN categories ON categories.rowid = category_rowid
       WHERE status NOT IN ('deleted', 'disposed') GROUP BY category_rowid`
    : `SELECT category_id, count(*) AS asset_count FROM assets WHERE ${IS_PRESENT} GROUP BY category_id`;
  return sortByName(
    await reader.selectRows<Category & { asset_count: number }>(
      `SELECT categories.*, coalesce(usage.asset_count, 0) AS asset_count
       FROM categories LEFT JOIN (${countsSql}) AS usage ON usage.category_id = categories.id
       WHERE merged_into_id IS NULL`,
    ),
  );
}

export async function listManagedCostCentres(reader: Reader): Promise<ManagedCostCentre[]> {
  return sortByName(await reader.selectRows<Row<'cost_centres'>>('SELECT * FROM cost_centres'));
}
