import { screen } from '@testing-library/react-native';

import TemplateRoute from '@/app/(app)/templates/[id]';
import { TemplateScreen } from '@/components/screens/templates/TemplateScreen';
import { TemplatesScreen } from '@/components/screens/templates/TemplatesScreen';
import type { FormField } from '@/domain/rows';
import {
  CATEGORY_ID,
  enterText,
  listQueuedChanges,
  pressControl,
  storeRegister,
} from '@/tests/support/asset-screens';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

const OWNER: FormField = { key: 'owner', label: 'Owner', type: 'text', required: false, options: [] };
const WEIGHT: FormField = { key: 'weight', label: 'Weight', type: 'number', required: false, options: [] };

function renderTemplate(fields: FormField[]): Promise<RenderedScreen> {
  return renderScreen(<TemplateScreen categoryId={CATEGORY_ID} />, {
    arrange: (account) => storeRegister(account, fields),
  });
}

it('gives a category its first template', async () => {
  const { account } = await renderTemplate([]);
  await pressControl(/Add a field/);
  await enterText('Name', 'Layout');
  await pressControl('Choice', 'radio');
  await enterText('Options', 'UK\n\n French \nUK');
  await pressControl('Add');
  await pressControl('Save form');

  const changes = await listQueuedChanges(account);
  expect(changes).toMatchObject([
    { payload: { fields: [{ label: 'Layout', type: 'choice', options: ['UK', 'French'] }] } },
    { record_id: CATEGORY_ID, payload: { form_template_id: changes[0]?.record_id } },
  ]);
});

it('keeps the key of a renamed and reordered field', async () => {
  const { account } = await renderTemplate([OWNER, WEIGHT]);
  await pressControl('Move Weight up');
  await pressControl(/^Owner/);
  await enterText('Name', 'Budget holder');
  await pressControl('Done');
  await pressControl('Save form');
  expect(await listQueuedChanges(account)).toMatchObject([
    { payload: { fields: [WEIGHT, { ...OWNER, label: 'Budget holder' }] } },
  ]);
});

it('removes a saved field after a confirmation', async () => {
  const { account } = await renderTemplate([OWNER, WEIGHT]);
  await pressControl(/^Owner/);
  await pressControl('Remove');
  await pressControl('Remove');
  await pressControl('Save form');
  expect(await listQueuedChanges(account)).toMatchObject([{ payload: { fields: [WEIGHT] } }]);
});

it('refuses a second field with the same name', async () => {
  await renderTemplate([OWNER]);
  await pressControl(/Add a field/);
  await enterText('Name', 'owner');
  await pressControl('Add');
  expect(screen.getByText('Another field has this name')).toBeOnTheScreen();
});

it('changes only the icon', async () => {
  const { account } = await renderTemplate([OWNER]);
  await pressControl(/Icon/);
  await pressControl('Printer', 'radio');
  await pressControl('Save form');
  expect((await listQueuedChanges(account)).map(({ payload }) => payload)).toEqual([
    { icon: 'print-outline' },
  ]);
});

it('is denied to an officer', async () => {
  await renderScreen(<TemplateRoute />, { role: 'officer' });
  expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
});

it('opens the template of a category that was just added', async () => {
  const { account, getRoute } = await renderScreen(<TemplatesScreen />, {
    arrange: (account) => storeRegister(account),
  });
  await pressControl('Add a category');
  await enterText('Name', 'Drone');
  await pressControl('Save');

  const [insert] = await listQueuedChanges(account);
  expect(getRoute()).toBe(`/templates/${insert?.record_id}`);
});
