import { expect, test } from './support/fixtures';

test('an invited colleague signs in with the code that the supervisor sees', async ({
  openDevice,
  organisation,
}) => {
  const email = `lea.${organisation.logins.officer.email}`;
  const { page } = await openDevice('supervisor');
  await page.getByRole('button', { name: 'Invite your team' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Léa Moreau');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();

  const colleague = await openDevice('signed-out');
  await colleague.page.getByLabel('E-mail', { exact: true }).fill(email);
  await colleague.page.getByRole('button', { name: 'I have an invitation code' }).click();
  await colleague.page.getByLabel('One-time code').fill(code);
  await colleague.page.getByLabel('New password').fill('a new password');
  await colleague.page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(colleague.page.getByRole('heading', { name: /Léa/ })).toBeVisible();
});

test('changing the password keeps this device signed in', async ({ openDevice, organisation, api }) => {
  const device = await openDevice('supervisor');
  const { page } = device;
  await device.restart('/change-password');
  await page.getByLabel('Current password').fill(organisation.logins.supervisor.password);
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByText('Password changed').waitFor();
  await organisation.api.officer.insertRow('categories', { name: 'Laptop' });

  await device.restart('/manage/categories');

  await expect(page.getByText('Laptop', { exact: true })).toBeVisible();
  expect((await api.client.GET('/sync')).response.status).toBe(401);
});

test('a duplicate that was just added can be merged', async ({ openDevice, api }) => {
  const device = await openDevice('supervisor');
  const { page } = device;
  await device.restart('/manage/people');
  await page.getByRole('button', { name: 'Add someone' }).click();
  await page.getByRole('button', { name: 'Add without an account' }).click();
  await page.getByLabel('Name', { exact: true }).fill('O. Hart');
  await page.getByLabel('Staff number', { exact: true }).last().fill('0042');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'O. Hart' }).click();
  await page.getByRole('button', { name: 'Merge into another' }).click();
  await page.getByRole('button', { name: 'Choose a person' }).click();
  await page.getByRole('radio', { name: 'Olivia Hart' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('button', { name: 'Merge them' }).click();

  await expect(page.getByRole('button', { name: /Olivia Hart.*0042/ })).toBeVisible();
  expect(await api.pullRows('user_profiles')).toContainEqual(
    expect.objectContaining({ display_name: 'O. Hart', active: false }),
  );
});

test('an invitation to a mistyped address is replaced by a new one and a merge', async ({
  openDevice,
  organisation,
  api,
}) => {
  const email = `lea.${organisation.logins.officer.email}`;
  const mistypedEmail = `x${email}`;
  for (const invitedEmail of [mistypedEmail, email]) {
    await api.client.POST('/users', {
      body: { display_name: 'Léa Moreau', email: invitedEmail, role: 'officer', language: 'en' },
    });
  }
  const mistypedProfile = (await api.pullRows('user_profiles')).find(
    (profile) => profile.email === mistypedEmail,
  );
  const device = await openDevice('supervisor');
  const { page } = device;
  await device.restart(`/manage/people/${mistypedProfile?.id}`);

  await page.getByRole('button', { name: 'Merge into another' }).click();
  await page.getByRole('button', { name: new RegExp(email) }).waitFor();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('button', { name: 'Merge them' }).click();

  await expect
    .poll(async () =>
      (await api.pullRows('user_profiles')).filter(
        ({ display_name, active }) => active && display_name === 'Léa Moreau',
      ),
    )
    .toMatchObject([{ email }]);
});

test('a tablet shows a person beside the list', async ({ openDevice, api }) => {
  await api.insertRow('user_profiles', { display_name: 'Zoé Martin' });
  const device = await openDevice('supervisor');
  const { page } = device;
  await page.setViewportSize({ width: 1180, height: 820 });
  await device.restart('/manage/people');

  await page.getByRole('button', { name: 'Zoé Martin' }).click();

  await expect(page.getByRole('heading', { name: 'Zoé Martin' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Olivia Hart' })).toBeVisible();
});
