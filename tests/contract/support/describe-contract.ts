import { inviteLogins } from '@/dev/demo/invite-logins';
import { startFakeApi, type FakeApi } from '@/dev/fake-api/start-fake-api';
import { buildLogins, createOrganisation, type TestOrganisation } from '@/tests/support/go-server';

export type OrganisationFactory = () => Promise<TestOrganisation>;

async function createFakeOrganisation({ url, accounts }: FakeApi): Promise<TestOrganisation> {
  const logins = buildLogins();
  await accounts.createOrganisation({ name: 'Hillview Council', timeZone: 'UTC' }, logins.supervisor);
  const api = await inviteLogins(url, logins);
  return { id: api.supervisor.profile.org_id, serverUrl: url, logins, api };
}

/** Defines the same tests for the Go server and for the fake API. */
export function describeContract(
  name: string,
  defineTests: (createOrganisation: OrganisationFactory) => void,
): void {
  describe(`${name} on the Go server`, () => defineTests(() => createOrganisation()));

  describe(`${name} on the fake API`, () => {
    let fakeApi: FakeApi;
    beforeAll(async () => {
      fakeApi = await startFakeApi(0, '127.0.0.1');
    });
    afterAll(() => fakeApi.stop());
    defineTests(() => createFakeOrganisation(fakeApi));
  });
}
