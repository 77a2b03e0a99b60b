import { createDownloadQueue, MAX_CONCURRENT_DOWNLOADS } from '@/services/photos/download-queue';

describe('createDownloadQueue', () => {
  it('shares one download among concurrent callers with the same key', async () => {
    const enqueueDownload = createDownloadQueue();
    const download = jest.fn().mockResolvedValue('file:///a.jpg');

    const uris = await Promise.all([enqueueDownload('a', download), enqueueDownload('a', download)]);

    expect(uris).toEqual(['file:///a.jpg', 'file:///a.jpg']);
    expect(download).toHaveBeenCalledTimes(1);
  });

  it('downloads again after a failure', async () => {
    const enqueueDownload = createDownloadQueue();
    await expect(enqueueDownload('a', () => Promise.reject(new Error('offline')))).rejects.toThrow('offline');

    await expect(enqueueDownload('a', async () => 'file:///a.jpg')).resolves.toBe('file:///a.jpg');
  });

  it('starts the latest request first once the concurrency limit is reached', async () => {
    const enqueueDownload = createDownloadQueue();
    const startedKeys: string[] = [];
    const keys = Array.from({ length: MAX_CONCURRENT_DOWNLOADS + 3 }, (_, index) => String(index));

    await Promise.all(keys.map((key) => enqueueDownload(key, async () => String(startedKeys.push(key)))));

    expect(startedKeys).toEqual(['0', '1', '2', '3', '6', '5', '4']);
  });
});
