import { randomUUID } from 'node:crypto';

import type { NewPhoto } from '@/db/photos/photo-uploads';
import type { ChangeInput } from '@/domain/changes/change';
import type { Condition } from '@/domain/rows';

import type { SimulatedDevice } from '../simulated-device';

/** Something that a user does. It does nothing when the device has no row to act on. */
export type SimulatedAction = { weight: number; perform(device: SimulatedDevice): Promise<unknown> };

export const CONDITIONS: readonly Condition[] = ['new', 'good', 'fair', 'poor', 'broken'];
export const ACTIVE_ASSET = "deleted_at IS NULL AND status != 'disposed'";

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function createName(): string {
  return randomUUID().slice(0, 8);
}

/** An action that queues one change, and sometimes a photo of `photoParentType` for its record. */
export function defineChangeAction(
  weight: number,
  buildChange: (device: SimulatedDevice) => Promise<ChangeInput | undefined>,
  photoParentType?: NewPhoto['parent_type'],
): SimulatedAction {
  return {
    weight,
    async perform(device) {
      const change = await buildChange(device);
      if (change === undefined) return;
      const photos: NewPhoto[] = [];
      if (photoParentType && device.random.nextBoolean(0.15)) {
        const id = randomUUID();
        await device.app.account.photoFiles.writePhoto(id, ONE_PIXEL_PNG);
        const taken_at = new Date().toISOString();
        photos.push({
          id,
          parent_type: photoParentType,
          parent_id: change.record_id,
          taken_at,
          is_signature: false,
        });
      }
      await device.saveAction({ changes: [change], photos });
    },
  };
}
