import { randomUUID } from 'node:crypto';

import { listPhotoUploads } from '@/db/photos/photo-uploads';
import { readPicture } from '@/dev/demo/upload-demo-photo';
import { queueRegistration, signInDevice } from '@/tests/integration/support/devices';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import type { TestDevice } from '@/tests/support/test-device';
import { createProblemResponse } from '@/tests/support/test-network';

let organisation: TestOrganisation;
let device: TestDevice;
let clockOffsetMs: number;
let photoId: string;

beforeAll(async () => {
  organisation = await createOrganisation();
});

beforeEach(async () => {
  clockOffsetMs = 0;
  device = await signInDevice(
    organisation,
    'officer',
    createNodeServices({ getCurrentTime: () => Date.now() + clockOffsetMs }),
  );
  const asset = await queueRegistration(device);
  photoId = randomUUID();
  await device.account.photoFiles.writePhoto(photoId, await readPicture('laptop'));
  await device.account.queueChanges({
    photos: [
      {
        id: photoId,
        parent_type: 'asset',
        parent_id: asset.id,
        taken_at: asset.created_at,
        is_signature: false,
      },
    ],
  });
});

function failRequests(path: string): void {
  device.services.network.setInterceptor(async ({ url }, send) =>
    url.endsWith(path) ? createProblemResponse(503, 'service_unavailable') : send(),
  );
}

async function syncAfterEachBackoff(roundCount: number): Promise<void> {
  for (let round = 0; round < roundCount; round += 1) {
    await device.account.sync.syncNow();
    clockOffsetMs += 60_000;
  }
}

const listUploads = () => device.account.database.read(listPhotoUploads);
const pullPhotoIds = async () => (await organisation.api.supervisor.pullRows('photos')).map(({ id }) => id);

it('uploads a photo after its parent', async () => {
  await device.sync();

  expect(await pullPhotoIds()).toContain(photoId);
});

it('makes no attempt while the parent is unsent', async () => {
  failRequests('/changes');
  await syncAfterEachBackoff(2);

  expect(await listUploads()).toMatchObject([{ state: 'pending', failure_count: 0 }]);
});

it('marks a photo failed after 5 failures', async () => {
  failRequests('/photos');
  await syncAfterEachBackoff(7);

  expect(await listUploads()).toMatchObject([{ state: 'failed', failure_count: 5 }]);
});

it('does not count time offline as a failure', async () => {
  failRequests('/photos');
  await syncAfterEachBackoff(1);
  device.services.network.setConnected(false);
  await syncAfterEachBackoff(6);

  expect(await listUploads()).toMatchObject([{ state: 'pending', failure_count: 1 }]);
});

it('keeps a photo pending when a captive portal answers its upload', async () => {
  device.services.network.setInterceptor(async ({ url }, send) =>
    url.endsWith('/photos') ? new Response('<html>Sign in to the network</html>') : send(),
  );
  await syncAfterEachBackoff(1);

  expect(await listUploads()).toMatchObject([{ state: 'pending', failure_count: 0 }]);
});

it('uploads a failed photo by itself after the outage', async () => {
  failRequests('/photos');
  await syncAfterEachBackoff(5);
  device.services.network.setInterceptor(null);
  clockOffsetMs += 15 * 60_000;
  await device.sync();

  expect(await pullPhotoIds()).toContain(photoId);
});

it('leaves a refused photo to the user', async () => {
  await device.account.photoFiles.writePhoto(photoId, new Uint8Array([1, 2, 3]));
  await device.sync();
  clockOffsetMs += 15 * 60_000;
  await device.sync();

  expect(await listUploads()).toMatchObject([{ state: 'failed', failure_count: 1 }]);
});

it('uploads a failed photo when the user retries it', async () => {
  failRequests('/photos');
  await syncAfterEachBackoff(5);
  device.services.network.setInterceptor(null);
  await device.account.retryPhotos(photoId);
  await device.sync();

  expect(await pullPhotoIds()).toContain(photoId);
});

it('deletes the file of a removed photo at the next start', async () => {
  await device.queueChanges({ type: 'photos.delete', record_id: photoId, payload: {} });
  await device.restart();

  expect(await device.account.photoFiles.findFormPart(photoId)).toBeNull();
});
