import { randomUUID } from 'node:crypto';

import { listPhotos } from '@/db/photos/list-photos';
import { readPicture } from '@/dev/demo/upload-demo-photo';
import type { DraftDetails, DraftKind } from '@/domain/checkout/movement-draft';
import type { Asset, Movement } from '@/domain/rows';
import {
  getFirstPendingChange,
  queueRegistration,
  signInDevice,
  syncDevices,
} from '@/tests/integration/support/devices';
import { buildAssetUpdate, buildMovementInsert, buildPersonInsert } from '@/tests/support/build-changes';
import { buildBatchAction } from '@/tests/support/build-draft';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import type { TestDevice } from '@/tests/support/test-device';
import { loseNextResponse } from '@/tests/support/test-network';

let organisation: TestOrganisation;
let officer: TestDevice;
let colleague: TestDevice;
let asset: Asset;
let priyaId: string;
let leaId: string;

beforeAll(async () => {
  organisation = await createOrganisation();
});

beforeEach(async () => {
  officer = await signInDevice(organisation, 'officer');
  const people = [buildPersonInsert('Priya Nair'), buildPersonInsert('Léa Moreau')] as const;
  [priyaId, leaId] = [people[0].record_id, people[1].record_id];
  await officer.queueChanges(...people);
  asset = await queueRegistration(officer);
  await officer.sync();
  colleague = await signInDevice(organisation, 'supervisor');
});

async function queueMovement(
  device: TestDevice,
  kind: DraftKind,
  details?: Partial<DraftDetails>,
): Promise<void> {
  await device.account.queueChanges(
    buildBatchAction(kind, [await device.getRow('assets', asset.id)], details),
  );
}

/** The asset's movements on the server after its registration, oldest first. */
async function pullMovements(): Promise<Movement[]> {
  return (await organisation.api.supervisor.pullRows('movements'))
    .filter(({ asset_id, kind }) => asset_id === asset.id && kind !== 'register')
    .sort((first, second) => first.at.localeCompare(second.at));
}

describe('two offline devices check one asset out to different people', () => {
  beforeEach(async () => {
    await queueMovement(colleague, 'check_out', { to_user_id: leaId });
    await queueMovement(officer, 'check_out', { to_user_id: priyaId });
    await syncDevices(colleague, officer);
  });

  it('keeps one holder on the server', async () => {
    expect(await pullMovements()).toMatchObject([{ kind: 'check_out', to_user_id: leaId }]);
  });

  it('tells the second officer who has it and since when', async () => {
    const { checked_out_at } = await colleague.getRow('assets', asset.id);
    expect(await getFirstPendingChange(officer)).toMatchObject({
      state: 'conflict',
      problem: { error_code: 'custody_conflict', current_row: { holder_user_id: leaId, checked_out_at } },
    });
  });

  it('transfers it on "Keep mine"', async () => {
    await officer.account.resolveChange((await getFirstPendingChange(officer)).id, { kind: 'keep_mine' });
    await syncDevices(officer, colleague);

    expect(await pullMovements()).toMatchObject([
      { to_user_id: leaId, is_transfer: false },
      { from_user_id: leaId, to_user_id: priyaId, is_transfer: true },
    ]);
    expect(await colleague.getRow('assets', asset.id)).toMatchObject({ holder_user_id: priyaId });
  });

  it('leaves it with the first holder on "Use server"', async () => {
    await officer.account.resolveChange((await getFirstPendingChange(officer)).id, { kind: 'discard' });

    expect(await officer.getRow('assets', asset.id)).toMatchObject({ holder_user_id: leaId });
  });
});

it('applies both an offline check-out and a colleague’s correction of the description', async () => {
  await queueMovement(officer, 'check_out', { to_user_id: priyaId });
  await colleague.queueChanges(buildAssetUpdate(asset.id, { description: 'Dell Latitude 5440' }));

  await syncDevices(colleague, officer, colleague);

  expect(await officer.listPendingChanges()).toEqual([]);
  expect(await colleague.getRow('assets', asset.id)).toMatchObject({
    description: 'Dell Latitude 5440',
    holder_user_id: priyaId,
  });
});

it('stores out, in and out once and in order when the push response is lost', async () => {
  await queueMovement(officer, 'check_out', { to_user_id: priyaId });
  await queueMovement(officer, 'check_in');
  await queueMovement(officer, 'check_out', { to_user_id: leaId });
  loseNextResponse(officer.services.network, '/changes');

  await expect(officer.sync()).rejects.toThrow('network_unreachable');
  await officer.sync();

  expect(await officer.listPendingChanges()).toEqual([]);
  expect(await pullMovements()).toMatchObject([
    { kind: 'check_out', to_user_id: priyaId },
    { kind: 'check_in', from_user_id: priyaId },
    { kind: 'check_out', to_user_id: leaId },
  ]);
});

it('applies the rest of a batch, with the signature, when one asset conflicts', async () => {
  const others = [await queueRegistration(officer), await queueRegistration(officer)];
  await officer.sync();
  const signature = { id: randomUUID(), taken_at: asset.created_at };
  await officer.account.photoFiles.writePhoto(signature.id, await readPicture('radio'));
  await officer.account.queueChanges(
    buildBatchAction('check_out', [asset, ...others], { to_user_id: priyaId, signature }),
  );
  await queueMovement(colleague, 'check_out', { to_user_id: leaId });

  await syncDevices(colleague, officer, colleague);

  const movements = await colleague.findRows('movements', { to_user_id: priyaId });
  const photos = await colleague.account.database.read((reader) =>
    listPhotos(
      reader,
      movements.map(({ batch_id }) => batch_id),
    ),
  );
  expect(movements.map(({ asset_id }) => asset_id).sort()).toEqual(others.map(({ id }) => id).sort());
  expect(photos).toMatchObject([{ id: signature.id, is_signature: true }]);
  expect(await officer.listPendingChanges()).toMatchObject([{ state: 'conflict', subject_id: asset.id }]);
});

it.each([
  [
    'disposed of',
    'asset_disposed',
    () => buildMovementInsert(asset, { kind: 'dispose', note: 'Beyond repair' }),
  ],
  ['deleted', 'asset_deleted', () => ({ type: 'assets.delete' as const, record_id: asset.id, payload: {} })],
])(
  'refuses a waiting check-out of an asset that was %s, and applies none of it',
  async (_, error_code, buildChange) => {
    await queueMovement(officer, 'check_out', { to_user_id: priyaId });
    await colleague.queueChanges(buildChange());

    await syncDevices(colleague, officer);

    expect(await officer.listPendingChanges()).toMatchObject([
      { state: 'rejected', problem: { error_code } },
    ]);
    expect(await officer.getRow('assets', asset.id)).toMatchObject({
      holder_user_id: null,
      checked_out_at: null,
    });
    expect(await pullMovements()).not.toContainEqual(expect.objectContaining({ kind: 'check_out' }));
  },
);

describe('a holder who is deactivated', () => {
  beforeEach(async () => {
    await queueMovement(officer, 'check_out', { to_user_id: priyaId });
    await colleague.queueChanges({
      type: 'user_profiles.update',
      record_id: priyaId,
      payload: { active: false },
    });
    await syncDevices(officer, colleague, officer);
  });

  it('still holds their assets', async () => {
    expect(await officer.findRows('assets', { holder_user_id: priyaId })).toMatchObject([{ id: asset.id }]);
  });

  it('can return them', async () => {
    await queueMovement(officer, 'check_in');
    await syncDevices(officer, colleague);

    expect(await colleague.getRow('assets', asset.id)).toMatchObject({
      status: 'available',
      holder_user_id: null,
    });
  });
});
