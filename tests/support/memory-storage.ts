import type { FileStore, KeyValueStorage } from '@/services/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** `importFile` takes a base64 `data:` URI as its source. */
export function createMemoryFileStore(): FileStore & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  const listPaths = (directoryPath: string): string[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  return {
    files,
    importFile: async (sourceUri, path) =>
      void files.set(path, Buffer.from(sourceUri.split(',')[1] ?? '', 'base64')),
    writeFile: async (path, bytes) => void files.set(path, bytes),
    findFileUri: async (path) => (files.has(path) ? `memory://${path}` : null),
    async findFormPart(path) {
      const bytes = files.get(path);
      return bytes ? new File([new Uint8Array(bytes)], 'photo.jpg') : null;
    },
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deletePath: async (path) => [path, ...listPaths(path)].forEach((filePath) => files.delete(filePath)),
  };
}
