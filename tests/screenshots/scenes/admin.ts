import { buildRouteScene, pressButton, waitForText } from '../build-route-scene';
import type { Scene, SceneContext } from '../scene';

async function fillInvitation({ page, device }: SceneContext, name: string, email: string): Promise<void> {
  await device.restart('/manage/invite');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
}

const EXPAND_DEPOT = /^Expand Works depot/;

export const scenes = [
  buildRouteScene('manage', '/manage', 'Print labels'),
  { ...buildRouteScene('denied', '/manage', 'Not available for your role'), role: 'officer' },
  { ...buildRouteScene('checklist', '/', 'Get set up'), organisation: 'empty' },
  buildRouteScene('organisation', '/manage/organisation', 'Due dates end'),
  buildRouteScene('time-zones', '/manage/organisation', 'Abidjan', [/^Time zone/]),
  buildRouteScene('people', '/manage/people', 'Amina Yusuf'),
  buildRouteScene('person', '/manage/people', 'Invite to the app', [/Amina Yusuf/]),
  buildRouteScene('person-form', '/manage/people', 'Edit person', [/Amina Yusuf/, 'Name and staff number']),
  buildRouteScene('account', '/manage/people', 'New sign-in code', [/Field officer/]),
  buildRouteScene('role', '/manage/people', 'Change role', [/Field officer/, /^Role/]),
  {
    ...buildRouteScene('deactivate', '/manage/people', 'New sign-in code', [/Field officer/]),
    lastPress: {
      getControl: (page) => page.getByRole('button', { name: /^(Deactivate|Désactiver)$/ }),
      expectedRole: 'dialog',
    },
  },
  {
    ...buildRouteScene('sign-in-code', '/manage/people', 'Share code', [
      /Field officer/,
      /^New sign-in code/,
    ]),
    organisation: 'empty',
  },
  buildRouteScene('add-menu', '/manage/people', 'Add without an account', ['Add someone']),
  {
    ...buildRouteScene('categories-empty', '/manage/categories', 'No categories yet'),
    organisation: 'empty',
  },
  {
    ...buildRouteScene('cost-centres-empty', '/manage/cost-centres', 'No cost centres yet'),
    organisation: 'empty',
  },
  buildRouteScene('merge', '/manage/people', 'The one to keep', [/Amina Yusuf/, /^Merge into/]),
  buildRouteScene('locations', '/manage/locations', 'Room 14', [/^Expand Civic centre/, /^Expand Floor 2/]),
  { ...buildRouteScene('locations-empty', '/manage/locations', 'No locations yet'), organisation: 'empty' },
  buildRouteScene('location-menu', '/manage/locations', 'See what is here', ['Actions for Works depot']),
  buildRouteScene('location-form', '/manage/locations', 'Use my position', [
    'Actions for Works depot',
    /^Edit$/,
  ]),
  buildRouteScene('categories', '/manage/categories', 'Laptop'),
  buildRouteScene('category-name', '/manage/categories', 'Save', [/^Laptop/, 'Rename']),
  buildRouteScene('cost-centres', '/manage/cost-centres', 'Cost centres'),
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
    name: 'merge-suggested',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page, device, api }) {
      await api.insertRow('user_profiles', { display_name: 'Léa Moreau', staff_number: 'E-1042' });
      const id = await api.insertRow('user_profiles', { display_name: 'Lea Moreau' });
      await device.restart(`/manage/merge?table=user_profiles&id=${id}`);
      await waitForText(page, 'E-1042');
    },
  },
] satisfies Scene[];
