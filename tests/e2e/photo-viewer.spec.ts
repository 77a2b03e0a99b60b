import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addPhoto, openTasksTab } from './support/tasks';

const CENTRE = { x: 195, y: 420 };

async function dragFromCentre(page: Page, offsetX: number, offsetY: number): Promise<void> {
  await page.mouse.move(CENTRE.x, CENTRE.y);
  await page.mouse.down();
  await page.mouse.move(CENTRE.x + offsetX, CENTRE.y + offsetY, { steps: 10 });
  await page.mouse.up();
}

test('the photo viewer pages, zooms and closes by gesture', async ({ openDevice }) => {
  const { page } = await openDevice('supervisor', { galleryPhotoCount: 2 });
  await openTasksTab(page);
  await page.getByRole('button', { name: 'New task' }).first().click();
  await addPhoto(page, 'Choose from gallery');
  await page.getByRole('button', { name: 'Photo 1 of 2', exact: true }).click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const getImageWidth = async () => (await viewer.locator('img').last().boundingBox())?.width;
  await viewer.locator('img').first().waitFor();

  await dragFromCentre(page, -160, 0);
  await expect(viewer.getByText('Photo 2 of 2')).toBeVisible();

  await page.mouse.dblclick(CENTRE.x, CENTRE.y);
  await expect.poll(getImageWidth).toBe(390 * 2.5);
  await page.mouse.dblclick(CENTRE.x, CENTRE.y);
  await expect.poll(getImageWidth).toBe(390);

  await dragFromCentre(page, 0, 250);
  await expect(viewer).toBeHidden();
});
