import type { FileStore } from '@/services/services';

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png', svg: 'image/svg+xml' };

/** Keeps files in the browser's Cache Storage, which survives a reload and writes atomically. */
export function createFileStoreStandIn(cacheName: string): FileStore {
  const cachePromise = caches.open(cacheName);
  const objectUrls = new Map<string, string>();

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await (await cachePromise).put(`/${path}`, new Response(blob));
    objectUrls.delete(path);
  }

  async function findFile(path: string): Promise<File | null> {
    const response = await (await cachePromise).match(`/${path}`);
    if (!response) return null;
    const name = path.slice(path.lastIndexOf('/') + 1);
    const type = MIME_TYPES[name.slice(name.lastIndexOf('.') + 1)];
    return new File([await response.arrayBuffer()], name, { type });
  }

  async function listPathsBelow(directoryPath: string): Promise<string[]> {
    const requests = await (await cachePromise).keys();
    const paths = requests.map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)));
    return paths.filter((path) => directoryPath === '' || path.startsWith(`${directoryPath}/`));
  }

  return {
    importFile: async (sourceUri, path) => storeBlob(path, await (await fetch(sourceUri)).blob()),
    writeFile: (path, bytes) => storeBlob(path, new Blob([new Uint8Array(bytes)])),
    async findFileUri(path) {
      const file = await findFile(path);
      if (!file) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(file);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    findFormPart: findFile,
    async listFileNames(directoryPath) {
      const paths = await listPathsBelow(directoryPath);
      const relativePaths = paths.map((path) => path.slice(directoryPath.length).replace(/^\//, ''));
      return relativePaths.filter((path) => !path.includes('/'));
    },
    async deletePath(path) {
      const cache = await cachePromise;
      const paths = [path, ...(await listPathsBelow(path))];
      await Promise.all(paths.map((filePath) => cache.delete(`/${filePath}`)));
    },
  };
}
