import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { attachPhotos } from '@/domain/photos/draft-photo';
import type { Asset } from '@/domain/rows';
import {
  getFirstPendingChange,
  queueRegistration,
  signInDevice,
  syncDevices,
} from '@/tests/integration/support/devices';
import { buildMovementInsert } from '@/tests/support/build-changes';
import { createOrganisation } from '@/tests/support/go-server';
import type { TestDevice } from '@/tests/support/test-device';

let first: TestDevice;
let second: TestDevice;

beforeEach(async () => {
  const organisation = await createOrganisation();
  first = await signInDevice(organisation, 'supervisor');
  second = await signInDevice(organisation, 'officer');
});
afterEach(() => Promise.all([first.account.close(), second.account.close()]));

async function queuePhoto({ account }: TestDevice, assetId: string): Promise<string> {
  const photo = { id: randomUUID(), taken_at: new Date().toISOString() };
  await account.photoFiles.writePhoto(photo.id, readFileSync('dev/demo/pictures/chair.jpg'));
  await account.queueChanges({ photos: attachPhotos([photo], 'asset', assetId) });
  return photo.id;
}

it.each([
  [' A-0001 ', 'A-0001'],
  ['012345', '012345'],
])('syncs the code %j as %j', async (code, expectedCode) => {
  const { id } = await queueRegistration(first, code);
  await syncDevices(first, second);
  expect((await second.getRow('assets', id)).code).toBe(expectedCode);
});

it('refuses a code that differs only in letter case', async () => {
  await queueRegistration(first, ' A-0001 ');
  await expect(queueRegistration(first, 'a-0001')).rejects.toMatchObject({ errorCode: 'duplicate_code' });
});

describe('N-100 registered on two offline devices, with a photo and a check-out on the second', () => {
  let firstAsset: Asset;
  let secondAsset: Asset;
  let photoId: string;
  let refusedChangeId: string;

  beforeEach(async () => {
    firstAsset = await queueRegistration(first, 'N-100');
    secondAsset = await queueRegistration(second, 'N-100');
    photoId = await queuePhoto(second, secondAsset.id);
    await second.queueChanges(
      buildMovementInsert(secondAsset, { kind: 'check_out', to_user_id: second.account.userId }),
    );
    await syncDevices(first, second);
    refusedChangeId = (await getFirstPendingChange(second)).id;
  });

  it('keeps both when the second chooses another code', async () => {
    await second.account.resolveChange(refusedChangeId, { kind: 'change_code', code: 'N-101' });
    await syncDevices(second, first);

    expect(await first.getRow('assets', secondAsset.id)).toMatchObject({
      code: 'N-101',
      holder_user_id: second.account.userId,
    });
    expect((await first.getRow('photos', photoId)).parent_id).toBe(secondAsset.id);
    expect(await second.listPendingChanges()).toEqual([]);
  });

  it('keeps both when the second chooses "Same asset"', async () => {
    await second.account.resolveChange(refusedChangeId, { kind: 'use_existing_asset' });
    await syncDevices(second, first);

    expect(await first.findRows('assets')).toMatchObject([
      { id: firstAsset.id, holder_user_id: second.account.userId },
    ]);
    expect((await first.getRow('photos', photoId)).parent_id).toBe(firstAsset.id);
    expect(await second.listPendingChanges()).toEqual([]);
  });
});
