import { expect, test } from './support/fixtures';

test('the database survives a restart', async ({ openDevice }) => {
  const device = await openDevice('signed-out');
  await device.page.evaluate(async () => {
    const connection = await window.preview.services.sqlite.openDatabase('test.db');
    await connection.executeScript(
      "CREATE VIRTUAL TABLE notes USING fts5(text); INSERT INTO notes VALUES ('Café')",
    );
  });

  await device.restart();

  const rows = await device.page.evaluate(async () => {
    const connection = await window.preview.services.sqlite.openDatabase('test.db');
    return connection.selectRows('SELECT text FROM notes WHERE notes MATCH ?', ['cafe']);
  });
  expect(rows).toEqual([{ text: 'Café' }]);
});

test('a stored photo survives a restart and the eviction of the cache', async ({ openDevice }) => {
  const device = await openDevice('signed-out');
  await device.page.evaluate(async () => {
    const { photoPicker, documentFiles, cacheFiles } = window.preview.services;
    for (const uri of (await photoPicker.pickPhotos(1)).uris) {
      await documentFiles.importFile(uri, 'photos/a.jpg');
      await cacheFiles.importFile(uri, 'photos/b.jpg');
    }
  });

  await device.clearCacheDirectory();
  await device.restart();

  const fileNames = await device.page.evaluate(async () => {
    const { documentFiles, cacheFiles } = window.preview.services;
    return {
      documents: await documentFiles.listFileNames('photos'),
      cache: await cacheFiles.listFileNames('photos'),
    };
  });
  expect(fileNames).toEqual({ documents: ['a.jpg'], cache: [] });
});

test('a large photo from a file is resized to 1600 px', async ({ openDevice }) => {
  const { page } = await openDevice('signed-out', {
    photoSource: 'file',
    displayName: 'tablet-portrait',
    pixelRatio: 2,
  });
  const buffer = await page.screenshot();
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer }),
  );

  const height = await page.evaluate(async () => {
    const { uris } = await window.preview.services.photoPicker.pickPhotos(1);
    const response = await fetch(String(uris[0]));
    return (await createImageBitmap(await response.blob())).height;
  });

  expect(height).toBe(1600);
});

test('the offline switch survives a restart', async ({ openDevice }) => {
  const device = await openDevice('officer');
  await device.setOffline(true);

  await device.restart();

  const request = device.page.evaluate(() => {
    const { network, defaultServerUrl } = window.preview.services;
    return network.fetch(`${defaultServerUrl}/healthz`, {});
  });
  await expect(request).rejects.toThrow('Network request failed');
});

test('a wide window shows the app in a phone frame', async ({ openDevice }) => {
  const { page } = await openDevice('signed-out', { isFrameEnabled: true, displayName: 'tablet-landscape' });

  await page.getByLabel('Screen').selectOption({ label: 'Phone' });

  const appBody = page.frameLocator('iframe').locator('body');
  await expect.poll(() => appBody.evaluate(() => window.innerWidth)).toBe(390);
});

test('taps are counted', async ({ openDevice }) => {
  const device = await openDevice('officer');

  const tapCount = await device.countTaps(async () => {
    await device.page.getByRole('tab', { name: 'Assets' }).click();
    await device.page.getByRole('tab', { name: 'Home' }).click();
  });

  expect(tapCount).toBe(2);
});
