import type { Page } from '@playwright/test';

const POINT_COUNT = 40;

/** Opens the signature pad and draws a looping line on it. */
export async function drawSignature(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Get signature' }).click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 60, y: 130 } });
  const box = await pad.boundingBox();
  if (box === null) throw new Error('The signature pad has no bounding box');

  await page.mouse.down();
  for (let index = 1; index <= POINT_COUNT; index += 1) {
    const amplitude = 60 - index;
    await page.mouse.move(
      box.x + 60 + index * 5.5 + 16 * Math.sin(index * 0.9),
      box.y + 110 + amplitude * Math.cos(index * 0.9),
    );
  }
  await page.mouse.up();
}
