import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/services';

export function createFileStore(rootDirectory: Directory): FileStore {
  function findFile(path: string): File | null {
    const file = new File(rootDirectory, path);
    return file.exists ? file : null;
  }

  function prepareFile(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async importFile(sourceUri, path) {
      await new File(sourceUri).move(prepareFile(path), { overwrite: true });
    },
    async writeFile(path, bytes) {
      prepareFile(path).write(bytes);
    },
    findFileUri: async (path) => findFile(path)?.uri ?? null,
    findFormPart: async (path) => findFile(path),
    async listFileNames(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    async deletePath(path) {
      const uri = Paths.join(rootDirectory, path);
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
  };
}
