import type { Reader } from '@/db/database';

/** Archived, merged and deactivated rows are not counted. */
export type OrganisationCounts = {
  person_count: number;
  account_count: number;
  location_count: number;
  category_count: number;
  cost_centre_count: number;
  has_assets: boolean;
};

export function countOrganisationRecords(reader: Reader): Promise<OrganisationCounts | null> {
  return reader.selectRow(
    `SELECT
       (SELECT count(*) FROM user_profiles WHERE active) AS person_count,
       (SELECT count(*) FROM user_profiles WHERE active AND email IS NOT NULL) AS account_count,
       (SELECT count(*) FROM locations WHERE archived_at IS NULL AND merged_into_id IS NULL) AS location_count,
       (SELECT count(*) FROM categories WHERE archived_at IS NULL AND merged_into_id IS NULL) AS category_count,
       (SELECT count(*) FROM cost_centres WHERE archived_at IS NULL) AS cost_centre_count,
       EXISTS (SELECT 1 FROM assets) AS has_assets`,
  );
}
