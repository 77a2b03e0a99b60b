import { isFailingChange } from '@/domain/changes/change';
import type { Asset } from '@/domain/rows';
import {
  getFirstPendingChange,
  queueRegistration,
  signInDevice,
  syncDevices,
} from '@/tests/integration/support/devices';
import { buildAssetUpdate, buildCategoryInsert, buildMovementInsert } from '@/tests/support/build-changes';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import type { TestDevice } from '@/tests/support/test-device';
import { createProblemResponse, loseNextResponse } from '@/tests/support/test-network';

let organisation: TestOrganisation;
let officer: TestDevice;
let supervisor: TestDevice;
let asset: Asset;

beforeAll(async () => {
  organisation = await createOrganisation();
  supervisor = await signInDevice(organisation, 'supervisor');
});

beforeEach(async () => {
  officer = await signInDevice(organisation, 'officer');
  asset = await queueRegistration(officer);
  await syncDevices(officer, supervisor);
});

const buildCheckOut = () =>
  buildMovementInsert(asset, { kind: 'check_out', to_user_id: officer.account.userId });

it('sends changes that were queued before a restart', async () => {
  await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
  await officer.restart();
  await syncDevices(officer, supervisor);

  expect((await supervisor.getRow('assets', asset.id)).condition).toBe('poor');
});

it('applies a change once when its response is lost', async () => {
  await officer.queueChanges(buildCheckOut());
  loseNextResponse(officer.services.network, '/changes');
  await officer.account.sync.syncNow();
  await syncDevices(officer, supervisor);

  expect(await supervisor.findRows('movements', { asset_id: asset.id, kind: 'check_out' })).toHaveLength(1);
  expect(await officer.listPendingChanges()).toEqual([]);
});

it('predicts the rows that the server derives', async () => {
  await officer.queueChanges(
    buildAssetUpdate(asset.id, { serial_number: ' PF4K ', custom: { colour: 'red' } }),
    buildCheckOut(),
  );
  const listHistory = (device: TestDevice) =>
    Promise.all([
      device.findRows('movements', { asset_id: asset.id }),
      device.findRows('asset_edits', { asset_id: asset.id }),
    ]);
  const predictedAsset = await officer.getRow('assets', asset.id);
  const predictedHistory = await listHistory(officer);
  await syncDevices(officer, supervisor);

  expect(await supervisor.getRow('assets', asset.id)).toEqual({
    ...predictedAsset,
    version: 2,
    updated_at: expect.any(String),
  });
  expect(await listHistory(supervisor)).toEqual(predictedHistory);
});

it('shows a queued edit on top of a pulled row', async () => {
  await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
  await supervisor.queueChanges(buildCheckOut());
  await supervisor.sync();
  officer.services.network.setInterceptor(async ({ url }, send) =>
    url.endsWith('/changes') ? createProblemResponse(503, 'service_unavailable') : send(),
  );
  await officer.account.sync.syncNow();

  expect(await officer.getRow('assets', asset.id)).toMatchObject({
    condition: 'poor',
    status: 'checked_out',
  });
});

it('keeps showing an accepted change until a pull delivers it', async () => {
  await officer.queueChanges(buildCheckOut());
  loseNextResponse(officer.services.network, '/sync');
  await officer.account.sync.syncNow();

  expect((await officer.getRow('assets', asset.id)).status).toBe('checked_out');
});

it('sends other changes past one that keeps getting 500', async () => {
  const category = buildCategoryInsert('Radio');
  await officer.queueChanges(buildAssetUpdate(asset.id, { description: 'Poison' }), category);
  officer.services.network.setInterceptor(async ({ init }, send) =>
    String(init.body).includes('Poison') ? createProblemResponse(500, 'internal_error') : send(),
  );
  for (let round = 0; round < 5; round += 1) await officer.account.sync.syncNow();
  await supervisor.sync();

  expect((await supervisor.getRow('categories', category.record_id)).name).toBe('Radio');
  expect(isFailingChange(await getFirstPendingChange(officer))).toBe(true);
});

it('splits a batch that is too large for one request', async () => {
  await officer.queueChanges(buildCategoryInsert('A'), buildCategoryInsert('B'), buildCategoryInsert('C'));
  officer.services.network.setInterceptor(async ({ url, init }, send) =>
    url.endsWith('/changes') && JSON.parse(String(init.body)).changes.length > 1
      ? new Response('', { status: 413 })
      : send(),
  );
  await officer.sync();

  expect(await officer.listPendingChanges()).toEqual([]);
});

it('stamps changes with the server time when the device clock is a day behind', async () => {
  const services = createNodeServices({ getCurrentTime: () => Date.now() - 86_400_000 });
  const device = await signInDevice(organisation, 'officer', services);
  await device.queueChanges(buildCheckOut());

  expect((await getFirstPendingChange(device)).occurred_at >= asset.created_at).toBe(true);
});

it('delivers a change to a started engine without a request to sync', async () => {
  const { database, sync } = officer.account;
  sync.start();
  await officer.sync();
  const assetsWritten = new Promise((resolve) =>
    database.subscribe((tables) => tables.has('assets') && resolve(tables)),
  );
  await supervisor.queueChanges(buildAssetUpdate(asset.id, { condition: 'fair' }));
  await supervisor.sync();
  await assetsWritten;
  await sync.stop();

  expect((await officer.getRow('assets', asset.id)).condition).toBe('fair');
});

it('keeps its queue when a role change expires the cursor', async () => {
  const controller = await signInDevice(organisation, 'controller');
  await controller.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
  await supervisor.queueChanges({
    type: 'user_profiles.update',
    record_id: controller.account.userId,
    payload: { role: 'officer' },
  });
  await syncDevices(supervisor, controller);

  expect(await controller.getRow('assets', asset.id)).toMatchObject({ condition: 'poor', version: 2 });
});
