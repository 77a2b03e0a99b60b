import { once } from 'node:events';

import { WebSocket } from 'ws';

import { requireData, type ApiSession } from '@/dev/demo/api-session';
import { uploadDemoPhoto } from '@/dev/demo/upload-demo-photo';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { pullPage, registerAsset } from '@/tests/contract/support/register';
import type { TestOrganisation } from '@/tests/support/go-server';

describeContract('GET /sync and GET /live', (createOrganisation) => {
  let organisation: TestOrganisation;
  let officer: ApiSession;

  beforeAll(async () => {
    organisation = await createOrganisation();
    ({ officer } = organisation.api);
  });

  async function openSocket(accessToken: string): Promise<WebSocket> {
    const socket = new WebSocket(`${organisation.serverUrl.replace('http', 'ws')}/live`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ access_token: accessToken }));
    return socket;
  }

  it('returns only the rows that changed after the cursor', async () => {
    const { cursor } = await pullPage(officer);
    const id = await officer.insertRow('categories', { name: 'Radio' });

    const { tables } = await pullPage(officer, { since: cursor });
    expect(
      Object.values(tables)
        .flat()
        .map((row) => row.id),
    ).toEqual([id]);
  });

  it('keeps history out of the state stream', async () => {
    await registerAsset(officer);

    expect((await pullPage(officer, { stream: 'state' })).tables.movements ?? []).toEqual([]);
  });

  it('writes timestamps in UTC with milliseconds', async () => {
    expect((await registerAsset(officer)).created_at).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
  });

  it('lists a deleted photo as removed', async () => {
    const photo = await uploadDemoPhoto(officer, 'laptop', {
      parent_type: 'asset',
      parent_id: (await registerAsset(officer)).id,
    });
    const { cursor } = await pullPage(officer);
    await officer.pushChanges([{ table: 'photos', op: 'delete', record_id: photo.id }]);

    expect((await pullPage(officer, { since: cursor })).removed_ids.photos).toEqual([photo.id]);
  });

  it('shows another organisation none of the rows', async () => {
    await registerAsset(officer);

    expect(await (await createOrganisation()).api.supervisor.pullRows('assets')).toEqual([]);
  });

  it('expires the cursor after a role change', async () => {
    const { controller, supervisor } = organisation.api;
    const { cursor } = await pullPage(controller);
    await supervisor.pushChanges([
      {
        table: 'user_profiles',
        op: 'update',
        record_id: controller.profile.id,
        base_version: 1,
        payload: { role: 'officer' },
      },
    ]);

    const { error } = await controller.client.GET('/sync', { params: { query: { since: cursor } } });
    expect(error).toMatchObject({ status: 410, error_code: 'cursor_expired' });
  });

  it('tells a socket to pull after a write', async () => {
    const { email, password } = organisation.logins.supervisor;
    const session = await requireData(officer.client.POST('/auth/login', { body: { email, password } }));
    const socket = await openSocket(session.access_token);
    await once(socket, 'message');

    const [[message]] = await Promise.all([
      once(socket, 'message'),
      officer.insertRow('categories', { name: 'Tool' }),
    ]);
    socket.terminate();
    expect(JSON.parse(String(message))).toEqual({ type: 'pull' });
  });

  it('closes a socket whose token is refused with 4401', async () => {
    const [code] = await once(await openSocket('unknown'), 'close');

    expect(code).toBe(4401);
  });
});
