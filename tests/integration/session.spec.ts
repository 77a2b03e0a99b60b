import { signInDevice } from '@/tests/integration/support/devices';
import { buildCategoryInsert } from '@/tests/support/build-changes';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import { createMemorySqlite } from '@/tests/support/node-sqlite';
import type { TestDevice } from '@/tests/support/test-device';
import { createProblemResponse, type RequestInterceptor } from '@/tests/support/test-network';

let organisation: TestOrganisation;
let sqlite: ReturnType<typeof createMemorySqlite>;
let device: TestDevice;

beforeAll(async () => {
  organisation = await createOrganisation();
});

beforeEach(async () => {
  sqlite = createMemorySqlite();
  device = await signInDevice(organisation, 'officer', createNodeServices({ sqlite }));
});

/** Answers 401 until `handleRefresh` has handled a refresh. */
function expireAccessToken(handleRefresh: RequestInterceptor): void {
  let isExpired = true;
  device.services.network.setInterceptor(async (request, send) => {
    if (!request.url.endsWith('/auth/refresh'))
      return isExpired ? createProblemResponse(401, 'unauthenticated') : send();
    const response = await handleRefresh(request, send);
    isExpired = !response.ok;
    return response;
  });
}

it('opens the stored session without a connection', async () => {
  device.services.network.setConnected(false);
  await device.restart();

  expect((await device.getRow('organisations', organisation.id)).name).toBe('Hillview Council');
});

it('shares one refresh between concurrent requests', async () => {
  const handleRefresh = jest.fn<ReturnType<RequestInterceptor>, Parameters<RequestInterceptor>>(
    (_request, send) => send(),
  );
  expireAccessToken(handleRefresh);
  await Promise.all([1, 2, 3].map(() => device.account.api.GET('/sync')));

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('stays signed in when the refresh cannot reach the server', async () => {
  expireAccessToken(() => Promise.reject(new TypeError('Network request failed')));
  await device.account.sync.syncNow();

  expect(device.session.state.getState().status).toBe('signed_in');
});

it('signs out when the server rejects the refresh', async () => {
  expireAccessToken(async () => createProblemResponse(401, 'invalid_refresh_token'));
  await device.account.sync.syncNow();

  expect(device.session.state.getState()).toMatchObject({ status: 'signed_out', wasSessionRejected: true });
});

it('has removed the stored session when it reports the sign-out', async () => {
  const storedSession = new Promise((resolve) =>
    device.session.state.subscribe(() => resolve(device.services.secureStorage.getItem('session'))),
  );
  await device.session.signOut();

  expect(await storedSession).toBeNull();
});

it('removes the data at sign-out when nothing is unsynced', async () => {
  await device.session.signOut();

  expect(sqlite.databases.size).toBe(0);
});

describe('after signing out with an unsynced change', () => {
  beforeEach(async () => {
    await device.queueChanges(buildCategoryInsert());
    await device.session.signOut();
  });

  it('still has the change for the same account', async () => {
    await device.session.signIn({ serverUrl: organisation.serverUrl, ...organisation.logins.officer });

    expect(await device.listPendingChanges()).toHaveLength(1);
  });

  it('hides the change from another account', async () => {
    await device.session.signIn({ serverUrl: organisation.serverUrl, ...organisation.logins.supervisor });

    expect(await device.listPendingChanges()).toEqual([]);
  });
});
