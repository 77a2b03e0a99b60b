import type { Resolution } from '@/db/sync/resolve-changes';
import type { Asset } from '@/domain/rows';
import {
  getFirstPendingChange,
  queueRegistration,
  signInDevice,
  syncDevices,
} from '@/tests/integration/support/devices';
import { buildAssetUpdate, buildMovementInsert } from '@/tests/support/build-changes';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import type { TestDevice } from '@/tests/support/test-device';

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
  asset = await queueRegistration(supervisor);
  await syncDevices(supervisor, officer);
});

async function resolveFirstChange(resolution: Resolution): Promise<void> {
  await officer.account.resolveChange((await getFirstPendingChange(officer)).id, resolution);
  await syncDevices(officer, supervisor);
}

describe('two edits of one asset', () => {
  beforeEach(async () => {
    await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
    await supervisor.queueChanges(
      buildAssetUpdate(asset.id, { condition: 'fair', description: 'Corrected' }),
    );
    await syncDevices(supervisor, officer);
  });

  it('marks the later one as a conflict', async () => {
    expect(await getFirstPendingChange(officer)).toMatchObject({
      state: 'conflict',
      problem: { current_row: { condition: 'fair' } },
    });
  });

  it('sends only the fields of the user for "Keep mine"', async () => {
    await resolveFirstChange({ kind: 'keep_mine' });

    expect(await supervisor.getRow('assets', asset.id)).toMatchObject({
      condition: 'poor',
      description: 'Corrected',
    });
  });

  it('shows the row of the server again for "Use server"', async () => {
    await resolveFirstChange({ kind: 'discard' });

    expect(await officer.getRow('assets', asset.id)).toEqual(await supervisor.getRow('assets', asset.id));
  });

  it('does not hold back a check-out of the asset', async () => {
    await officer.queueChanges(
      buildMovementInsert(asset, { kind: 'check_out', to_user_id: officer.account.userId }),
    );
    await syncDevices(officer, supervisor);

    expect((await supervisor.getRow('assets', asset.id)).status).toBe('checked_out');
  });

  it('holds back a later edit of the asset', async () => {
    await officer.queueChanges(buildAssetUpdate(asset.id, { serial_number: 'PF4K' }));
    await syncDevices(officer, supervisor);

    expect((await supervisor.getRow('assets', asset.id)).serial_number).toBeNull();
  });
});

describe('a later edit behind a conflict', () => {
  beforeEach(async () => {
    await officer.queueChanges(
      buildAssetUpdate(asset.id, { condition: 'poor' }),
      buildAssetUpdate(asset.id, { serial_number: 'MINE' }),
    );
  });

  it('follows "Keep mine" without a second conflict', async () => {
    await supervisor.queueChanges(buildAssetUpdate(asset.id, { description: 'Corrected' }));
    await syncDevices(supervisor, officer);
    await resolveFirstChange({ kind: 'keep_mine' });

    expect(await supervisor.getRow('assets', asset.id)).toMatchObject({
      description: 'Corrected',
      serial_number: 'MINE',
    });
  });

  it('conflicts in turn when it replaces a value of the colleague', async () => {
    await supervisor.queueChanges(buildAssetUpdate(asset.id, { serial_number: 'THEIRS' }));
    await syncDevices(supervisor, officer);
    await resolveFirstChange({ kind: 'keep_mine' });

    expect(await getFirstPendingChange(officer)).toMatchObject({
      state: 'conflict',
      payload: { serial_number: 'MINE' },
    });
  });
});

describe('a rejected registration', () => {
  let duplicate: Asset;

  beforeEach(async () => {
    duplicate = await queueRegistration(officer);
    await officer.queueChanges(
      buildMovementInsert(duplicate, { kind: 'check_out', to_user_id: officer.account.userId }),
    );
    await queueRegistration(supervisor, duplicate.code);
    await syncDevices(supervisor, officer);
  });

  it('stays on the device with its reason', async () => {
    expect(await getFirstPendingChange(officer)).toMatchObject({
      state: 'rejected',
      problem: { error_code: 'duplicate_code' },
    });
  });

  it('takes its dependants with it when it is discarded', async () => {
    await resolveFirstChange({ kind: 'discard' });

    expect(await officer.listPendingChanges()).toEqual([]);
    expect(await officer.findRows('assets', { id: duplicate.id })).toEqual([]);
  });

  it('refuses another code that is in use too', async () => {
    await expect(resolveFirstChange({ kind: 'change_code', code: asset.code })).rejects.toMatchObject({
      errorCode: 'duplicate_code',
    });
  });
});

it('refuses to discard a change whose outcome may be unknown', async () => {
  await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));

  await expect(resolveFirstChange({ kind: 'discard' })).rejects.toMatchObject({ errorCode: 'not_found' });
});
