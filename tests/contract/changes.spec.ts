import { randomUUID } from 'node:crypto';

import type { ApiSession, NewChange } from '@/dev/demo/api-session';
import { pickEditableValues } from '@/domain/changes/editable-values';
import type { Asset, Schemas } from '@/domain/rows';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { buildAssetPayload, pullAsset, pushRefused, registerAsset } from '@/tests/contract/support/register';

function buildEdit(asset: Asset, payload: Schemas['AssetUpdate']): NewChange {
  const base_values = pickEditableValues('assets', asset);
  return {
    table: 'assets',
    op: 'update',
    record_id: asset.id,
    base_version: asset.version,
    base_values,
    payload,
  };
}

function buildCheckOut(asset: Asset, userId: string): NewChange {
  const payload = {
    asset_id: asset.id,
    base_movement_id: asset.custody_movement_id,
    kind: 'check_out',
    to_user_id: userId,
  };
  return { table: 'movements', op: 'insert', record_id: randomUUID(), payload };
}

describeContract('POST /changes', (createOrganisation) => {
  let officer: ApiSession;
  let supervisor: ApiSession;
  let asset: Asset;

  beforeAll(async () => {
    ({ officer, supervisor } = (await createOrganisation()).api);
  });

  beforeEach(async () => {
    asset = await registerAsset(officer);
  });

  it('derives the register movement of a new asset', async () => {
    expect(await officer.pullRows('movements')).toContainEqual(
      expect.objectContaining({
        id: asset.custody_movement_id,
        kind: 'register',
        by_user_id: officer.profile.id,
      }),
    );
  });

  it('refuses a code that differs only in case, and names its asset', async () => {
    const payload = { ...(await buildAssetPayload(officer)), code: asset.code.toLowerCase() };

    expect(
      await pushRefused(officer, { table: 'assets', op: 'insert', record_id: randomUUID(), payload }),
    ).toMatchObject({
      status: 422,
      error_code: 'duplicate_code',
      existing_asset: { id: asset.id, description: 'Dell Latitude' },
    });
  });

  it('gives a repeated change no second effect', async () => {
    const change = { ...buildCheckOut(asset, officer.profile.id), id: randomUUID() };
    await officer.pushChanges([change]);
    await officer.pushChanges([change]);

    const movements = (await officer.pullRows('movements')).filter(({ asset_id }) => asset_id === asset.id);
    expect(movements.map(({ kind }) => kind).sort()).toEqual(['check_out', 'register']);
  });

  it('keeps the changes before the first refusal and applies none after it', async () => {
    const first = { ...buildEdit(asset, { description: 'First' }), id: randomUUID() };
    const refused = { ...buildCheckOut(asset, randomUUID()), id: randomUUID() };
    const last = buildEdit({ ...asset, description: 'First' }, { description: 'Last' });

    expect(await pushRefused(officer, first, refused, last)).toMatchObject({
      error_code: 'unknown_reference',
      applied_ids: [first.id],
      change_id: refused.id,
    });
    expect((await pullAsset(officer, asset.id)).description).toBe('First');
  });

  it('answers a stale edit with the current row and its author', async () => {
    await supervisor.pushChanges([buildEdit(asset, { condition: 'fair' })]);

    expect(await pushRefused(officer, buildEdit(asset, { condition: 'poor' }))).toMatchObject({
      status: 409,
      error_code: 'edit_conflict',
      current_row: { condition: 'fair', version: 2 },
      changed_by_user_id: supervisor.profile.id,
    });
  });

  it('accepts an older base version when the base values still equal the row', async () => {
    await officer.pushChanges([
      buildEdit(asset, { condition: 'fair' }),
      buildEdit({ ...asset, condition: 'fair' }, { condition: 'poor' }),
    ]);

    expect(await pullAsset(officer, asset.id)).toMatchObject({ condition: 'poor', version: 3 });
  });

  it('answers a movement on a stale custody with the current holder', async () => {
    await supervisor.pushChanges([buildCheckOut(asset, supervisor.profile.id)]);

    expect(await pushRefused(officer, buildCheckOut(asset, officer.profile.id))).toMatchObject({
      status: 409,
      error_code: 'custody_conflict',
      current_row: { holder_user_id: supervisor.profile.id },
      changed_by_user_id: supervisor.profile.id,
    });
  });

  it('records the previous and new values of an edit', async () => {
    await officer.pushChanges([buildEdit(asset, { description: 'ThinkPad', custom: { colour: 'black' } })]);

    expect(
      (await officer.pullRows('asset_edits')).find(({ asset_id }) => asset_id === asset.id),
    ).toMatchObject({
      previous_values: { description: 'Dell Latitude', custom: { colour: null } },
      new_values: { description: 'ThinkPad', custom: { colour: 'black' } },
    });
  });

  it('refuses a deletion by an officer', async () => {
    const change = { table: 'assets', op: 'delete', record_id: asset.id, base_version: 1 } as const;

    expect(await pushRefused(officer, change)).toMatchObject({ status: 403, error_code: 'forbidden' });
  });

  it('releases the code of a deleted asset', async () => {
    await supervisor.pushChanges([{ table: 'assets', op: 'delete', record_id: asset.id, base_version: 1 }]);
    const id = await officer.insertRow('assets', { ...(await buildAssetPayload(officer)), code: asset.code });

    expect((await pullAsset(officer, id)).code).toBe(asset.code);
  });

  it('answers a malformed change with 422', async () => {
    const change = { table: 'assets', op: 'insert', record_id: randomUUID(), payload: { code: 7 } } as const;

    expect((await pushRefused(officer, change))?.status).toBe(422);
  });
});
