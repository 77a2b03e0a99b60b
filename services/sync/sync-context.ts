import type { Database } from '@/db/database';
import type { Actor } from '@/domain/changes/change-handler';
import type { ApiClient } from '@/services/api/api-client';
import type { PhotoFiles } from '@/services/photos/photo-files';
import type { CoreServices } from '@/services/services';

/** What each step of a sync works with. */
export type SyncContext = {
  services: CoreServices;
  serverUrl: string;
  database: Database;
  api: ApiClient;
  photoFiles: PhotoFiles;
  getActor(): Actor;
  /** Receives the server clock minus the device clock each time that it is measured. */
  onClockOffset(offsetMs: number): void;
};
