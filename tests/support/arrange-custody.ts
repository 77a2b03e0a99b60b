import { upsertRows } from '@/db/rows';
import type { Asset } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildProfile } from '@/tests/support/offline-account';

const ROW_DEFAULTS = { lat: null, lng: null, archived_at: null, merged_into_id: null, version: 1 };

export const PRIYA = buildProfile({ display_name: 'Priya Nair', email: null, staff_number: 'S-17' });
export const LEA = buildProfile({ display_name: 'Léa Moreau', email: null });

export const DEPOT = { ...ROW_DEFAULTS, id: 'depot', name: 'Depot', kind: 'site', parent_id: null };
export const STORE = { ...ROW_DEFAULTS, id: 'store', name: 'Store', kind: 'store', parent_id: DEPOT.id };
/** About 11 km from the position that screen tests report. */
export const LIBRARY = { ...DEPOT, id: 'library', name: 'Library', lat: -26.3041, lng: 28.0473 };

/** An available radio in `STORE`, whose id is its code. */
export function buildRadio(code: string, values: Partial<Asset> = {}): Asset {
  return buildAssetRow({ id: code, code, description: `Radio ${code}`, location_id: STORE.id, ...values });
}

export function buildHeldRadio(code: string, holder: { id: string }, values: Partial<Asset> = {}): Asset {
  return buildRadio(code, {
    status: 'checked_out',
    holder_user_id: holder.id,
    checked_out_at: '2027-01-02T08:00:00.000Z',
    return_location_id: STORE.id,
    ...values,
  });
}

/** Stores the people and locations above, and `assets`, as if they had been pulled. */
export function storeCustodyRows({ database }: Account, assets: readonly Asset[]): Promise<void> {
  return database.write(async (transaction) => {
    await upsertRows(transaction, 'user_profiles', [PRIYA, LEA]);
    await upsertRows(transaction, 'locations', [DEPOT, STORE, LIBRARY]);
    await upsertRows(transaction, 'assets', assets);
  });
}
