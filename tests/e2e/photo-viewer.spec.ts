import type { Locator, Page } from '@playwright/test';

import { insertLaptop, openAsset, tapButton } from './support/assets';
import { expect, test } from './support/fixtures';
import { takePhotos } from './support/photos';

const CENTRE = { x: 195, y: 420 };
const SCREEN_WIDTH = 390;

/** Adds the gallery's photos to the Register form and opens the first one. */
async function openViewer(page: Page): Promise<Locator> {
  await tapButton(page, 'Register');
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Choose from gallery');
  await tapButton(page, /^Photo 1 of/);
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expect.poll(() => getImageWidth(viewer)).toBe(SCREEN_WIDTH);
  return viewer;
}

async function getImageWidth(viewer: Locator): Promise<number | undefined> {
  return (await viewer.locator('img').last().boundingBox())?.width;
}

async function dragFromCentre(page: Page, offsetX: number, offsetY: number): Promise<void> {
  await page.mouse.move(CENTRE.x, CENTRE.y);
  await page.mouse.down();
  await page.mouse.move(CENTRE.x + offsetX, CENTRE.y + offsetY, { steps: 10 });
  await page.mouse.up();
}

/** Playwright has no multi-touch input, so this uses the DevTools protocol. */
async function pinchOutwards(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const buildTouchPoints = (radius: number) => [
    { id: 0, x: CENTRE.x - radius, y: CENTRE.y },
    { id: 1, x: CENTRE.x + radius, y: CENTRE.y },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: buildTouchPoints(20) });
  for (let radius = 30; radius <= 180; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: buildTouchPoints(radius),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe shows the next photo', async ({ openDevice }) => {
  const { page } = await openDevice('officer', { galleryPhotoCount: 2 });
  const viewer = await openViewer(page);

  await dragFromCentre(page, -160, 0);

  await expect(viewer.getByText('Photo 2 of 2')).toBeVisible();
});

test('a double tap zooms a photo in and out', async ({ openDevice }) => {
  const { page } = await openDevice('officer');
  const viewer = await openViewer(page);

  await page.mouse.dblclick(CENTRE.x, CENTRE.y);
  await expect.poll(() => getImageWidth(viewer)).toBe(SCREEN_WIDTH * 2.5);

  await page.mouse.dblclick(CENTRE.x, CENTRE.y);
  await expect.poll(() => getImageWidth(viewer)).toBe(SCREEN_WIDTH);
});

test('a pinch zooms a photo', async ({ openDevice }) => {
  const { page } = await openDevice('officer');
  const viewer = await openViewer(page);

  await pinchOutwards(page);

  await expect.poll(() => getImageWidth(viewer)).toBeGreaterThan(SCREEN_WIDTH * 1.5);
});

test('a downward swipe closes the viewer', async ({ openDevice }) => {
  const { page } = await openDevice('officer');
  const viewer = await openViewer(page);

  await dragFromCentre(page, 0, 250);

  await expect(viewer).toBeHidden();
});

test('the viewer stays open when the asset’s layout changes', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const { page } = await openDevice('officer');
  await openAsset(page, 'A-0001');
  await takePhotos(page);
  await tapButton(page, 'Photo 1 of 1');

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByRole('heading', { name: 'History' }).waitFor();

  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeVisible();
});
