import { randomUUID } from 'node:crypto';

import type { ApiSession, NewChange } from '@/dev/demo/api-session';
import type { Asset, Schemas } from '@/domain/rows';
import { getItemId } from '@/domain/verification/verification-item';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { pullAsset, pushRefused, registerAsset } from '@/tests/contract/support/register';

describeContract('verification changes', (createOrganisation) => {
  let officer: ApiSession;
  let supervisor: ApiSession;
  let asset: Asset;
  let runId: string;

  function buildUpdate(payload: Schemas['VerificationRunUpdate'], base_version?: number): NewChange {
    return { table: 'verification_runs', op: 'update', record_id: runId, payload, base_version };
  }

  function buildScan(): NewChange {
    const payload = { run_id: runId, asset_id: asset.id };
    return { table: 'verification_items', op: 'insert', record_id: getItemId(runId, asset.id), payload };
  }

  beforeAll(async () => {
    ({ officer, supervisor } = (await createOrganisation()).api);
  });

  beforeEach(async () => {
    asset = await registerAsset(officer);
    runId = await supervisor.insertRow('verification_runs', {
      name: 'Audit',
      location_id: asset.location_id,
    });
  });

  it('gives the verify movement the id of the change', async () => {
    const id = randomUUID();
    await officer.pushChanges([{ ...buildScan(), id }]);

    expect(await officer.pullRows('movements')).toContainEqual(
      expect.objectContaining({ id, kind: 'verify', run_id: runId }),
    );
  });

  it('accepts a submission that is based on an older version', async () => {
    await supervisor.pushChanges([buildUpdate({ name: 'Renamed' }, 1)]);
    await officer.pushChanges([buildUpdate({ status: 'submitted' }, 1)]);

    expect(await pullAsset(officer, asset.id)).toMatchObject({ status: 'missing' });
  });

  it('reports a conflict for an edit that is based on an older version', async () => {
    await supervisor.pushChanges([buildUpdate({ name: 'Renamed' }, 1)]);

    expect(await pushRefused(supervisor, buildUpdate({ name: 'Other' }, 1))).toMatchObject({
      error_code: 'edit_conflict',
    });
  });

  it.each([{ status: 'closed' as const }, { status: 'submitted' as const, name: 'Mine' }])(
    'forbids an officer the update %j',
    async (payload) => {
      expect(await pushRefused(officer, buildUpdate(payload))).toMatchObject({ status: 403 });
    },
  );

  it('refuses to reopen a closed run', async () => {
    await supervisor.pushChanges([buildUpdate({ status: 'closed' })]);

    expect(await pushRefused(supervisor, buildUpdate({ status: 'open' }))).toMatchObject({
      error_code: 'run_closed',
    });
  });

  it('refuses to undo a scan of a closed run', async () => {
    await supervisor.pushChanges([buildScan(), buildUpdate({ status: 'closed' })]);

    const problem = await pushRefused(supervisor, { ...buildScan(), op: 'delete', payload: {} });

    expect(problem).toMatchObject({ error_code: 'run_closed' });
  });

  it('refuses a scan whose record_id is not derived from its run and asset', async () => {
    const problem = await pushRefused(officer, { ...buildScan(), record_id: randomUUID() });

    expect(problem).toMatchObject({ error_code: 'invalid_value', field: 'record_id' });
  });
});
