import { v5 as createUuidV5 } from 'uuid';

import type { Database, Transaction } from '@/db/database';
import { deleteLocalValue } from '@/db/local-values';
import { openDatabase } from '@/db/open-database';
import {
  deletePhotoUpload,
  insertPhotoUploads,
  retryPhotoUploads,
  type NewPhoto,
} from '@/db/photos/photo-uploads';
import { getCurrentActor } from '@/db/sync/local-effects';
import { queueChanges } from '@/db/sync/queue-changes';
import { resolveChange, type Resolution } from '@/db/sync/resolve-changes';
import { getSyncState } from '@/db/sync/sync-state';
import type { ChangeInput } from '@/domain/changes/change';
import { createApiClient, type ApiClient, type ApiClientOptions } from '@/services/api/api-client';
import { createPhotoFiles, type PhotoFiles } from '@/services/photos/photo-files';
import type { CoreServices } from '@/services/services';
import { createSyncEngine, type SyncEngine } from '@/services/sync/sync-engine';

/** Everything that one tap saves. It is stored whole or not at all. */
export type UserAction = {
  changes?: readonly ChangeInput[];
  photos?: readonly NewPhoto[];
  /** The draft that this action completes, which is deleted with it. */
  draftKey?: string;
};

/** One user's data on one server, and the engine that syncs it. */
export type Account = {
  /** Names the database and the directories, so that no other account can open them. */
  key: string;
  userId: string;
  serverUrl: string;
  database: Database;
  api: ApiClient;
  photoFiles: PhotoFiles;
  sync: SyncEngine;
  /** The device clock corrected to the server's, in milliseconds since the epoch. */
  getCurrentTime(): number;
  /** Saves the action on the device and syncs it when it can. Throws `RuleError` when a rule refuses it. */
  queueChanges(action: UserAction): Promise<void>;
  resolveChange(changeId: string, resolution: Resolution): Promise<void>;
  /** Retries one failed photo, or all of them. */
  retryPhotos(photoId?: string): Promise<void>;
  /** `close` awaits `stopWork` before it closes the database. */
  addCloseListener(stopWork: () => Promise<void>): void;
  close(): Promise<void>;
};

export type AccountOptions = Omit<ApiClientOptions, 'network' | 'signal'>;

const getDatabaseName = (key: string): string => `account-${key}.db`;
export const getAccountDirectory = (key: string): string => `accounts/${key}`;

export async function deleteAccountData(services: CoreServices, key: string): Promise<void> {
  await services.sqlite.deleteDatabase(getDatabaseName(key));
  await services.documentFiles.deletePath(getAccountDirectory(key));
  await services.cacheFiles.deletePath(getAccountDirectory(key));
}

/** The sync engine is not started. */
export async function openAccount(services: CoreServices, options: AccountOptions): Promise<Account> {
  const { serverUrl } = options;
  const userId = options.session.profile.id;
  const key = createUuidV5(serverUrl, userId);
  const database = await openDatabase(await services.sqlite.openDatabase(getDatabaseName(key)));
  const abortController = new AbortController();
  const api = createApiClient({ ...options, network: services.network, signal: abortController.signal });
  const photoFiles = createPhotoFiles(services, api, getAccountDirectory(key));
  await photoFiles.deleteUnusedFiles(database);

  let clockOffsetMs = (await database.read(getSyncState)).clock_offset_ms;
  const getCurrentTime = (): number => services.getCurrentTime() + clockOffsetMs;
  const getActor = () => api.getSession().profile;
  const sync = createSyncEngine({
    services,
    serverUrl,
    database,
    api,
    photoFiles,
    getActor,
    onClockOffset: (offsetMs) => (clockOffsetMs = offsetMs),
  });

  const closeListeners = [sync.stop];

  async function writeAndSync(action: (transaction: Transaction) => Promise<void>): Promise<void> {
    await database.write(action);
    sync.requestSync();
  }

  async function storeAction(
    transaction: Transaction,
    { changes = [], photos = [], draftKey }: UserAction,
  ): Promise<void> {
    await queueChanges(transaction, changes, {
      actor: await getCurrentActor(transaction, getActor()),
      currentTime: getCurrentTime(),
      createUuid: services.createUuid,
    });
    for (const { type, record_id } of changes) {
      if (type === 'photos.delete') await deletePhotoUpload(transaction, record_id);
    }
    await insertPhotoUploads(transaction, photos);
    if (draftKey !== undefined) await deleteLocalValue(transaction, 'drafts', draftKey);
  }

  return {
    key,
    userId,
    serverUrl,
    database,
    api,
    photoFiles,
    sync,
    getCurrentTime,
    queueChanges: (action) => writeAndSync((transaction) => storeAction(transaction, action)),
    resolveChange: (changeId, resolution) =>
      writeAndSync((transaction) => resolveChange(transaction, getActor(), changeId, resolution)),
    retryPhotos: (photoId) => writeAndSync((transaction) => retryPhotoUploads(transaction, photoId)),
    addCloseListener: (stopWork) => void closeListeners.push(stopWork),
    async close() {
      abortController.abort();
      await Promise.all(closeListeners.map((stopWork) => stopWork()));
      await database.close();
    },
  };
}
