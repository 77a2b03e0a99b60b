import { randomUUID } from 'node:crypto';

import type { PendingChange } from '@/domain/changes/change';
import type { Asset, Role } from '@/domain/rows';
import { buildAssetInsert, buildCategoryInsert, buildLocationInsert } from '@/tests/support/build-changes';
import type { TestOrganisation } from '@/tests/support/go-server';
import type { NodeServices } from '@/tests/support/node-services';
import { TestDevice } from '@/tests/support/test-device';

export function signInDevice(
  { serverUrl, logins }: TestOrganisation,
  role: Role,
  services?: NodeServices,
): Promise<TestDevice> {
  return TestDevice.signIn({ serverUrl, ...logins[role] }, services);
}

/** Registers an asset with a category and a location of its own, without syncing. */
export async function queueRegistration(device: TestDevice, code = `A-${randomUUID()}`): Promise<Asset> {
  const category = buildCategoryInsert();
  const location = buildLocationInsert();
  const registration = buildAssetInsert({
    code,
    category_id: category.record_id,
    location_id: location.record_id,
  });
  await device.queueChanges(category, location, registration);
  return device.getRow('assets', registration.record_id);
}

export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** The oldest change that the server has not accepted. */
export async function getFirstPendingChange(device: TestDevice): Promise<PendingChange> {
  const [change] = await device.listPendingChanges();
  if (change === undefined) throw new Error('The device has no pending change');
  return change;
}
