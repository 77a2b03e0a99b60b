import { randomUUID } from 'node:crypto';

import { normaliseAsset } from '@/domain/assets/edit-asset';
import type { Asset } from '@/domain/rows';

const CREATED_AT = '2027-01-01T08:00:00.000Z';

/** An asset as the server sends it. */
export function buildAssetRow(values: Partial<Asset> = {}): Asset {
  return normaliseAsset({
    id: randomUUID(),
    code: 'A-0001',
    serial_number: null,
    alternate_codes: [],
    description: 'Office chair',
    category_id: randomUUID(),
    location_id: randomUUID(),
    holder_user_id: null,
    status: 'available',
    condition: 'good',
    condition_at: CREATED_AT,
    custom: {},
    cover_photo_id: null,
    custody_movement_id: randomUUID(),
    checked_out_at: null,
    due_at: null,
    return_location_id: null,
    last_verified_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    deleted_at: null,
    version: 1,
    ...values,
  });
}
