import type { Page } from '@playwright/test';

export async function openCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).last().click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('dialog', { name: 'Camera' }).waitFor();
}

export async function takePhotos(page: Page, photoCount = 1): Promise<void> {
  await openCamera(page);
  const camera = page.getByRole('dialog', { name: 'Camera' });
  for (let count = 1; count <= photoCount; count += 1) {
    await camera.getByRole('button', { name: 'Take photo' }).click();
    await camera.getByRole('heading', { name: `${count} photo` }).waitFor();
  }
  await camera.getByRole('button', { name: 'Done' }).click();
  await camera.waitFor({ state: 'detached' });
}
