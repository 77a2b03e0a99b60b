import type { Schemas } from '@/domain/rows';
import { getAccountDirectory, type Account } from '@/services/account/open-account';
import { readBytes } from '@/services/api/read-bytes';
import type { CoreServices } from '@/services/services';
import { TRANSFER_TIMEOUT_MS } from '@/services/transfer/import-file';

export const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
} as const;

export type Download = {
  path: string;
  /** Makes the request a POST. */
  body?: Schemas['LabelRequest'];
  /** Any text. It becomes the file's name. */
  title: string;
  extension: keyof typeof MIME_TYPES;
};

export type DownloadedFile = { uri: string; name: string; mimeType: string };

const MAX_TITLE_LENGTH = 60;

/** Keeps to the characters and the length that every file system and file URI accepts. */
export function buildFileName(title: string, day: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...words.join('-')].slice(0, MAX_TITLE_LENGTH).join('');
  return `${stem}-${day}.${extension}`;
}

/** Syncs first, so that the file includes this device's work. */
export async function downloadFile(
  { cacheFiles }: CoreServices,
  account: Account,
  { path, body, title, extension }: Download,
  day: string,
): Promise<DownloadedFile> {
  await account.sync.syncNow();
  const content = await account.api.sendRequest(path, {
    ...(body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
    timeoutMs: TRANSFER_TIMEOUT_MS,
    readBody: readBytes,
  });
  const name = buildFileName(title, day, extension);
  const cachePath = `${getAccountDirectory(account.key)}/downloads/${name}`;
  await cacheFiles.writeFile(cachePath, content);
  const uri = await cacheFiles.findFileUri(cachePath);
  if (uri === null) throw new Error(`The cached file ${cachePath} is missing after it was written`);
  return { uri, name, mimeType: MIME_TYPES[extension] };
}
