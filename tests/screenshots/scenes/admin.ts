import type { Page } from '@playwright/test';

import type { Scene, SceneContext } from '../scene';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).last().waitFor();
}

/** A demo scene that opens `route`, presses `buttonNames` in turn and waits for `text`. */
function buildScene(name: string, route: string, text: string, buttonNames: (string | RegExp)[] = []): Scene {
  return {
    name,
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart(route);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await waitForText(page, text);
    },
  };
}

async function fillInvitation({ page, device }: SceneContext, name: string, email: string): Promise<void> {
  await device.restart('/manage/invite');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
}

const EXPAND_DEPOT = /^Expand Works depot/;

export const scenes = [
  buildScene('manage', '/manage', 'Print labels'),
  { ...buildScene('denied', '/manage', 'Not available for your role'), role: 'officer' },
  { ...buildScene('checklist', '/', 'Get set up'), organisation: 'empty' },
  buildScene('organisation', '/manage/organisation', 'Due dates end'),
  buildScene('time-zones', '/manage/organisation', 'Abidjan', [/^Time zone/]),
  buildScene('people', '/manage/people', 'Amina Yusuf'),
  buildScene('person', '/manage/people', 'Invite to the app', [/Amina Yusuf/]),
  buildScene('person-form', '/manage/people', 'Edit person', [/Amina Yusuf/, 'Name and staff number']),
  buildScene('account', '/manage/people', 'New sign-in code', [/Field officer/]),
  buildScene('role', '/manage/people', 'Change role', [/Field officer/, /^Role/]),
  buildScene('deactivate', '/manage/people', 'They will be signed out', [/Field officer/, 'Deactivate']),
  buildScene('merge', '/manage/people', 'The one to keep', [/Amina Yusuf/, /^Merge into/]),
  buildScene('locations', '/manage/locations', 'Room 14', [/^Expand Civic centre/, /^Expand Floor 2/]),
  { ...buildScene('locations-empty', '/manage/locations', 'No locations yet'), organisation: 'empty' },
  buildScene('location-menu', '/manage/locations', 'See what is here', ['Actions for Works depot']),
  buildScene('location-form', '/manage/locations', 'Use my position', ['Actions for Works depot', /^Edit$/]),
  buildScene('categories', '/manage/categories', 'Laptop'),
  buildScene('category-name', '/manage/categories', 'Save', [/^Laptop/, 'Rename']),
  buildScene('cost-centres', '/manage/cost-centres', 'Cost centres'),
  buildScene('change-password', '/change-password', 'Current password'),
  { ...buildScene('forgot-password', '/forgot-password', 'Send me a code'), role: 'signed-out' },
  {
    name: 'archive-refused',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/manage/locations');
      for (const name of [EXPAND_DEPOT, 'Actions for Depot store', 'Archive', 'Choose a location'])
        await pressButton(page, name);
      await page
        .getByRole('radio', { name: /Floor 1/ })
        .first()
        .click();
      for (const name of ['Move and archive', 'Archive it']) await pressButton(page, name);
      await waitForText(page, 'This store still holds stock');
    },
  },
  {
    name: 'invite',
    role: 'supervisor',
    organisation: 'empty',
    async steps(context) {
      await context.api.insertRow('user_profiles', { display_name: 'Léa Moreau', staff_number: 'E-1042' });
      await fillInvitation(context, 'Léa Moreau', 'lea.moreau@example.org');
      await waitForText(context.page, 'Already on the list');
    },
  },
  {
    name: 'invite-code',
    role: 'supervisor',
    organisation: 'empty',
    async steps(context) {
      await fillInvitation(context, 'Léa Moreau', `lea.${context.logins.officer.email}`);
      await pressButton(context.page, /^Invite$/);
      await waitForText(context.page, 'Share code');
    },
  },
  {
    name: 'set-password-refused',
    role: 'signed-out',
    async steps({ page, device }) {
      await device.restart('/set-password?isReset=1&email=sam@example.org');
      await page.getByLabel('One-time code').fill('7KQ2M-XW9RD');
      await page.getByLabel('New password').fill('a new password');
      await pressButton(page, 'Save and sign in');
      await waitForText(page, 'This code is wrong or has expired.');
    },
  },
] satisfies Scene[];
