import { randomUUID } from 'node:crypto';

import { openApiSession, requireData, type ApiSession } from '@/dev/demo/api-session';
import type { Schemas } from '@/domain/rows';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { buildAssetPayload, pullAsset, registerAsset } from '@/tests/contract/support/register';
import type { TestOrganisation } from '@/tests/support/go-server';

describeContract('Merging', (createOrganisation) => {
  let supervisor: ApiSession;
  let officer: ApiSession;

  beforeAll(async () => {
    ({ supervisor, officer } = (await createOrganisation()).api);
  });

  async function postMerge(body: Schemas['MergeRequest']): Promise<string | undefined> {
    return (await supervisor.client.POST('/merge', { body })).error?.error_code;
  }

  const insertRoom = (parent_id: string | null = null): Promise<string> =>
    supervisor.insertRow('locations', { name: 'Room', kind: 'room', parent_id });

  it('moves the assets of a category and records it in their history', async () => {
    const asset = await registerAsset(officer);
    const target_id = await supervisor.insertRow('categories', { name: 'Laptops' });

    await postMerge({ table: 'categories', source_id: asset.category_id, target_id });

    expect((await pullAsset(officer, asset.id)).category_id).toBe(target_id);
    expect(await officer.pullRows('asset_edits')).toContainEqual(
      expect.objectContaining({ asset_id: asset.id, new_values: { category_id: target_id } }),
    );
  });

  it('hands the check-outs of a person to the target', async () => {
    const asset = await registerAsset(officer);
    const source_id = await officer.insertRow('user_profiles', { display_name: 'Olivia H.' });
    await officer.insertRow('movements', { asset_id: asset.id, kind: 'check_out', to_user_id: source_id });

    await postMerge({ table: 'user_profiles', source_id, target_id: officer.profile.id });

    expect((await pullAsset(officer, asset.id)).holder_user_id).toBe(officer.profile.id);
  });

  it('applies a late change to the target', async () => {
    const payload = await buildAssetPayload(officer);
    const target_id = await insertRoom();
    await postMerge({ table: 'locations', source_id: payload.location_id, target_id });

    const assetId = await officer.insertRow('assets', payload);

    expect((await pullAsset(officer, assetId)).location_id).toBe(target_id);
  });

  it('archives the source instead when asked to', async () => {
    const source_id = await insertRoom();

    await postMerge({ table: 'locations', source_id, target_id: await insertRoom(), is_archival: true });

    expect(await officer.pullRows('locations')).toContainEqual(
      expect.objectContaining({ id: source_id, merged_into_id: null, archived_at: expect.any(String) }),
    );
  });

  it('refuses to merge a location into its descendant', async () => {
    const source_id = await insertRoom();

    expect(await postMerge({ table: 'locations', source_id, target_id: await insertRoom(source_id) })).toBe(
      'location_cycle',
    );
  });

  it('refuses a store that is being counted', async () => {
    const source_id = await supervisor.insertRow('locations', { name: 'Depot', kind: 'store' });
    await supervisor.insertRow('stock_takes', { location_id: source_id });

    expect(await postMerge({ table: 'locations', source_id, target_id: await insertRoom() })).toBe(
      'take_already_open',
    );
  });

  it('refuses to merge an account into a person', async () => {
    const target_id = await officer.insertRow('user_profiles', { display_name: 'Olivia H.' });

    expect(await postMerge({ table: 'user_profiles', source_id: officer.profile.id, target_id })).toBe(
      'account_not_mergeable',
    );
  });
});

describeContract('Passwords', (createOrganisation) => {
  let organisation: TestOrganisation;

  beforeAll(async () => {
    organisation = await createOrganisation();
  });

  function createOneTimeCode(session: ApiSession, id: string) {
    return session.client.POST('/users/{id}/one-time-code', { params: { path: { id } } });
  }

  it('sets a password with a code from a supervisor', async () => {
    const { supervisor, controller } = organisation.api;
    const { one_time_code } = await requireData(createOneTimeCode(supervisor, controller.profile.id));
    const login = { ...organisation.logins.controller, password: randomUUID() };

    await supervisor.client.POST('/auth/set-password', {
      body: { email: login.email, password: login.password, one_time_code },
    });

    expect((await openApiSession(organisation.serverUrl, login)).profile.id).toBe(controller.profile.id);
  });

  it('lets only a supervisor issue a code', async () => {
    const { supervisor, officer } = organisation.api;

    expect((await createOneTimeCode(officer, supervisor.profile.id)).error?.status).toBe(403);
  });

  it('issues no code for a person without an account', async () => {
    const { supervisor } = organisation.api;
    const personId = await supervisor.insertRow('user_profiles', { display_name: 'Léa Moreau' });

    expect((await createOneTimeCode(supervisor, personId)).error?.status).toBe(404);
  });

  it('refuses to invite a person who has an account', async () => {
    const { supervisor, officer } = organisation.api;
    const { error } = await supervisor.client.POST('/users', {
      body: {
        display_name: 'Olivia',
        email: `${randomUUID()}@example.test`,
        role: 'officer',
        person_id: officer.profile.id,
      },
    });

    expect(error?.error_code).toBe('unknown_reference');
  });

  it('names a wrong current password', async () => {
    const body = { current_password: 'a guess', new_password: randomUUID() };

    expect(
      (await organisation.api.officer.client.POST('/auth/change-password', { body })).error,
    ).toMatchObject({ status: 422, field: 'current_password' });
  });

  it('accepts a reset request for an unknown address', async () => {
    const { response } = await organisation.api.officer.client.POST('/auth/request-password-reset', {
      body: { email: `${randomUUID()}@example.test` },
    });

    expect(response.status).toBe(202);
  });
});
