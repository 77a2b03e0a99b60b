import type { Page } from '@playwright/test';

/** Presses Import's "Choose a file" and picks a CSV file with `content`. */
export async function chooseCsvFile(
  page: Page,
  content: string,
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer: Buffer.from(content, encoding) });
}
