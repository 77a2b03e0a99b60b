import { Semaphore } from 'async-mutex';

export const MAX_CONCURRENT_DOWNLOADS = 4;

export type DownloadQueue = (key: string, download: () => Promise<string>) => Promise<string>;

/**
 * Limits concurrent downloads, and shares the one in flight among the callers with the same `key`. The latest request
 * starts first, because after a fast scroll the earlier ones belong to rows that have left the screen.
 */
export function createDownloadQueue(): DownloadQueue {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const downloadsByKey = new Map<string, Promise<string>>();
  let priority = 0;

  return (key, download) => {
    const activeDownload = downloadsByKey.get(key);
    if (activeDownload !== undefined) return activeDownload;
    priority += 1;
    const result = semaphore.runExclusive(download, 1, priority).finally(() => downloadsByKey.delete(key));
    downloadsByKey.set(key, result);
    return result;
  };
}
