import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/services';

import { createFileStore } from './create-file-store';

// jest-expo backs expo-file-system with an in-memory file system.
const BYTES = new Uint8Array([1, 2, 3]);
let rootCount = 0;
let files: FileStore;

beforeEach(() => {
  files = createFileStore(new Directory(Paths.document, `root-${rootCount++}`));
});

it('creates the parent directories of a written file', async () => {
  await files.writeFile('account/photos/a.jpg', BYTES);

  expect(await files.findFileUri('account/photos/a.jpg')).toMatch(/account\/photos\/a\.jpg$/);
});

it('finds no URI for a missing file', async () => {
  expect(await files.findFileUri('missing.jpg')).toBeNull();
});

it('moves an imported file', async () => {
  const sourceFile = new File(Paths.cache, 'picked.jpg');
  sourceFile.write(BYTES);

  await files.importFile(sourceFile.uri, 'photos/a.jpg');

  expect([sourceFile.exists, await files.listFileNames('photos')]).toEqual([false, ['a.jpg']]);
});

it('returns a form part that expo/fetch can read', async () => {
  await files.writeFile('a.jpg', BYTES);

  const formPart = await files.findFormPart('a.jpg');

  expect(await formPart?.bytes()).toEqual(BYTES);
});

it('lists the files of a directory without its subdirectories', async () => {
  await files.writeFile('photos/a.jpg', BYTES);
  await files.writeFile('photos/thumbnails/b.jpg', BYTES);

  expect(await files.listFileNames('photos')).toEqual(['a.jpg']);
});

it('deletes a directory tree', async () => {
  await files.writeFile('account/photos/a.jpg', BYTES);

  await files.deletePath('account');

  expect(await files.listFileNames('account/photos')).toEqual([]);
});

it('ignores the deletion of a missing path', async () => {
  await expect(files.deletePath('missing')).resolves.toBeUndefined();
});
