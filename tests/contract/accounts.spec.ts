import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import { requireData } from '@/dev/demo/api-session';
import type { Schemas } from '@/domain/rows';
import type { paths } from '@/services/api/schema';
import { describeContract } from '@/tests/contract/support/describe-contract';
import type { TestOrganisation } from '@/tests/support/go-server';

describeContract('accounts', (createOrganisation) => {
  let organisation: TestOrganisation;
  let client: Client<paths>;

  beforeAll(async () => {
    organisation = await createOrganisation();
    client = createClient<paths>({ baseUrl: organisation.serverUrl });
  });

  function login(): Promise<Schemas['Session']> {
    const { email, password } = organisation.logins.officer;
    return requireData(client.POST('/auth/login', { body: { email, password } }));
  }

  const refreshSession = ({ refresh_token }: Schemas['Session']) =>
    client.POST('/auth/refresh', { body: { refresh_token } });

  it('returns the profile at login', async () => {
    expect((await login()).profile).toMatchObject({ org_id: organisation.id, role: 'officer', active: true });
  });

  it('refuses a wrong password', async () => {
    const body = { email: organisation.logins.officer.email, password: 'wrong-password' };

    expect((await client.POST('/auth/login', { body })).error).toMatchObject({
      status: 401,
      error_code: 'invalid_credentials',
    });
  });

  it('refuses a pull without a token', async () => {
    expect((await client.GET('/sync')).error).toMatchObject({ status: 401, error_code: 'unauthenticated' });
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const session = await login();
    await refreshSession(session);

    expect((await refreshSession(session)).response.status).toBe(200);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const session = await login();
    await refreshSession(await requireData(refreshSession(session)));

    expect((await refreshSession(session)).error).toMatchObject({
      status: 401,
      error_code: 'invalid_refresh_token',
    });
  });

  it('refuses a refresh token after logout', async () => {
    const session = await login();
    await client.POST('/auth/logout', { body: { refresh_token: session.refresh_token } });

    expect((await refreshSession(session)).response.status).toBe(401);
  });

  it('lets only a supervisor invite a user', async () => {
    const body = {
      display_name: 'New user',
      email: `${randomUUID()}@example.test`,
      role: 'officer',
    } as const;

    expect((await organisation.api.officer.client.POST('/users', { body })).error?.status).toBe(403);
  });

  it('accepts a one-time code only once', async () => {
    const email = `${randomUUID()}@example.test`;
    const { one_time_code } = await requireData(
      organisation.api.supervisor.client.POST('/users', {
        body: { display_name: 'New user', email, role: 'officer' },
      }),
    );
    const body = { email, one_time_code, password: randomUUID() };
    await requireData(client.POST('/auth/set-password', { body }));

    expect((await client.POST('/auth/set-password', { body })).error?.error_code).toBe(
      'invalid_one_time_code',
    );
  });
});
