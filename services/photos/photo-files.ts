import type { Database } from '@/db/database';
import { listUnusedPhotoIds } from '@/db/photos/photo-uploads';
import type { ApiClient } from '@/services/api/api-client';
import { readBytes } from '@/services/api/read-bytes';
import { createDownloadQueue } from '@/services/photos/download-queue';
import type { CoreServices } from '@/services/services';

export type PhotoSize = 'thumbnail' | 'full';

export type PhotoFiles = {
  /** Moves a picker's temporary file to the document directory, which the system never evicts. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  writePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  findFormPart(photoId: string): Promise<Blob | null>;
  /** The device's own file, a cached copy or a new download. Throws `ApiError` or `NetworkError`. */
  getPhotoUri(photoId: string, size: PhotoSize): Promise<string>;
  /** Deletes the files that no upload and no draft refers to. Call it only while no form is open. */
  deleteUnusedFiles(database: Database): Promise<void>;
};

const FILE_EXTENSION = '.jpg';

/** `accountDirectory` is the account's directory below both the document and the cache directory. */
export function createPhotoFiles(
  { documentFiles, cacheFiles }: CoreServices,
  api: ApiClient,
  accountDirectory: string,
): PhotoFiles {
  const photoDirectory = `${accountDirectory}/photos`;
  const getOwnPath = (photoId: string): string => `${photoDirectory}/${photoId}${FILE_EXTENSION}`;
  const enqueueDownload = createDownloadQueue();

  async function downloadPhoto(photoId: string, size: PhotoSize, cachePath: string): Promise<string> {
    const content = await api.sendRequest(`/photos/${photoId}?size=${size}`, { readBody: readBytes });
    await cacheFiles.writeFile(cachePath, content);
    const uri = await cacheFiles.findFileUri(cachePath);
    if (uri === null) throw new Error(`The cached file ${cachePath} is missing after it was written`);
    return uri;
  }

  async function getPhotoUri(photoId: string, size: PhotoSize): Promise<string> {
    const cachePath = `${photoDirectory}/${photoId}-${size}${FILE_EXTENSION}`;
    return (
      (await documentFiles.findFileUri(getOwnPath(photoId))) ??
      (await cacheFiles.findFileUri(cachePath)) ??
      enqueueDownload(cachePath, () => downloadPhoto(photoId, size, cachePath))
    );
  }

  return {
    importPhoto: (photoId, sourceUri) => documentFiles.importFile(sourceUri, getOwnPath(photoId)),
    writePhoto: (photoId, bytes) => documentFiles.writeFile(getOwnPath(photoId), bytes),
    findFormPart: (photoId) => documentFiles.findFormPart(getOwnPath(photoId)),
    getPhotoUri,
    async deleteUnusedFiles(database) {
      const photoIds = (await documentFiles.listFileNames(photoDirectory)).map((name) =>
        name.replace(FILE_EXTENSION, ''),
      );
      for (const photoId of await database.read((reader) => listUnusedPhotoIds(reader, photoIds))) {
        await documentFiles.deletePath(getOwnPath(photoId));
      }
    },
  };
}
