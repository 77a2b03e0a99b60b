import { buildRouteScene, pressButton } from '../build-route-scene';
import type { Scene } from '../scene';

export const scenes = [
  buildRouteScene('list', '/templates', 'Laptop'),
  { ...buildRouteScene('empty', '/templates', 'No categories yet'), organisation: 'empty' },
  buildRouteScene('editor', '/templates', 'Preview', [/^Laptop/]),
  buildRouteScene('icon', '/templates', 'Icon', [/^Laptop/, /^Icon/]),
  buildRouteScene('saved-field', '/templates', 'Edit field', [/^Laptop/, /^Memory Choice/]),
  {
    name: 'new-field',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/templates');
      await pressButton(page, /^Laptop/);
      await pressButton(page, 'Add a field');
      await page.getByRole('textbox', { name: 'Name' }).fill('Keyboard layout');
      await page.getByRole('radio', { name: 'Choice' }).click();
      await page.getByRole('textbox', { name: 'Options' }).fill('UK\nFrench\nSpanish');
    },
  },
] satisfies Scene[];
