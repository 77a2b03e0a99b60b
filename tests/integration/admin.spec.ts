import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { Email } from 'postal-mime';

import { openApiSession, requireData } from '@/dev/demo/api-session';
import { startMailCatcher, type MailCatcher } from '@/dev/server/mail-catcher';
import { createSessionManager } from '@/services/account/session-manager';
import { signInWithCode, type CodeCredentials } from '@/services/account/sign-in-with-code';
import { queueRegistration, signInDevice, syncDevices } from '@/tests/integration/support/devices';
import { buildAssetUpdate } from '@/tests/support/build-changes';
import { createOrganisation, startGoServer, type GoServer } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';

it('applies offline work that names records which were merged meanwhile', async () => {
  const organisation = await createOrganisation();
  const { supervisor } = organisation.api;
  const officer = await signInDevice(organisation, 'officer');
  const asset = await queueRegistration(officer);
  const duplicateId = await supervisor.insertRow('user_profiles', { display_name: 'C. Vega' });
  await syncDevices(officer);
  const holderId = organisation.api.controller.profile.id;
  const categoryId = await supervisor.insertRow('categories', { name: 'Computers' });
  for (const body of [
    { table: 'categories', source_id: asset.category_id, target_id: categoryId },
    { table: 'user_profiles', source_id: duplicateId, target_id: holderId },
  ] as const) {
    await requireData(supervisor.client.POST('/merge', { body }));
  }

  await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
  await officer.queueChanges(buildAssetUpdate(asset.id, { description: 'Dented' }), {
    type: 'movements.insert',
    record_id: randomUUID(),
    payload: {
      asset_id: asset.id,
      kind: 'check_out',
      to_user_id: duplicateId,
      base_movement_id: asset.custody_movement_id,
    },
  });
  await syncDevices(officer);

  expect(await officer.listPendingChanges()).toEqual([]);
  expect(await officer.getRow('assets', asset.id)).toMatchObject({
    condition: 'poor',
    description: 'Dented',
    category_id: categoryId,
    holder_user_id: holderId,
  });
});

describe('accepting an invitation', () => {
  async function inviteUser(): Promise<CodeCredentials> {
    const { api, serverUrl } = await createOrganisation();
    const body = { display_name: 'Léa', email: `${randomUUID()}@example.test`, role: 'officer' } as const;
    const { one_time_code } = await requireData(api.supervisor.client.POST('/users', { body }));
    return { serverUrl, email: body.email, code: one_time_code, password: randomUUID() };
  }

  /** Signs in on a new device, and out again. */
  async function submitCode(credentials: CodeCredentials): Promise<void> {
    const services = createNodeServices();
    const sessionManager = createSessionManager(services, () => undefined);
    await signInWithCode(services.network, sessionManager, credentials);
    await sessionManager.signOut();
  }

  it('succeeds when it is repeated after a lost response', async () => {
    const credentials = await inviteUser();
    await submitCode(credentials);

    await expect(submitCode(credentials)).resolves.toBeUndefined();
  });

  it('blames the code when it is wrong', async () => {
    await expect(submitCode({ ...(await inviteUser()), code: 'wrong' })).rejects.toThrow(
      'invalid_one_time_code',
    );
  });
});

describe('with the development mail catcher', () => {
  const inbox = new EventEmitter();
  let mailCatcher: MailCatcher;
  let server: GoServer;

  beforeAll(async () => {
    mailCatcher = await startMailCatcher((mail) => inbox.emit(String(mail.subject), mail));
    server = await startGoServer(mailCatcher.environment);
  });

  afterAll(async () => {
    await server.stop();
    await mailCatcher.stop();
  });

  it('resets a password with the mailed code', async () => {
    const { api, logins } = await createOrganisation(server);
    const { email } = logins.supervisor;
    const password = randomUUID();
    const delivery = once(inbox, 'Your code for a new Tagstead password');

    await api.officer.client.POST('/auth/request-password-reset', { body: { email } });
    const [mail] = (await delivery) as [Email];
    const one_time_code = String(mail.text?.match(/\b[2-9A-Z]{5}-[2-9A-Z]{5}\b/));
    await api.officer.client.POST('/auth/set-password', { body: { email, one_time_code, password } });

    expect((await openApiSession(server.url, { ...logins.supervisor, password })).profile.email).toBe(email);
  });
});
