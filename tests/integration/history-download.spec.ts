import { resetAssetIndex } from '@/db/assets/asset-index';
import { getSyncState } from '@/db/sync/sync-state';
import { signInDevice } from '@/tests/integration/support/devices';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { createOrganisation } from '@/tests/support/go-server';
import type { TestDevice } from '@/tests/support/test-device';

const HISTORY_PAGE_COUNT = 6;

let device: TestDevice;

async function isHistoryComplete(): Promise<boolean> {
  return (await device.account.database.read(getSyncState)).is_history_complete;
}

beforeEach(async () => {
  device = await signInDevice(await createOrganisation(), 'officer');
  const { network } = device.services;
  // A live signal would start a round of its own.
  network.openSocket = () => ({ send: () => undefined, close: () => undefined });
  let pageCount = 0;
  network.setInterceptor(async ({ url }, send) => {
    const response = await send();
    if (!url.includes('stream=history')) return response;
    pageCount += 1;
    const page = (await response.json()) as object;
    return new Response(JSON.stringify({ ...page, has_more: pageCount < HISTORY_PAGE_COUNT }));
  });
  await device.account.database.write(resetAssetIndex);
  device.account.sync.start();
  await device.sync();
});

afterEach(() => device.account.close());

it('pauses the history while the search index is incomplete', async () => {
  expect(await isHistoryComplete()).toBe(false);
});

it('resumes the history when the search index is complete', async () => {
  const { database, sync } = device.account;
  const syncEnd = new Promise((resolve) =>
    sync.activity.subscribe(({ isSyncing }) => isSyncing || resolve(null)),
  );
  await database.write(completeAssetIndex);
  await syncEnd;

  expect(await isHistoryComplete()).toBe(true);
});
