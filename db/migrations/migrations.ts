import { SYNC_MIGRATION } from '@/db/migrations/001-sync';
import { ORGANISATION_MIGRATION } from '@/db/migrations/002-organisation';
import { ASSETS_MIGRATION } from '@/db/migrations/003-assets';
import { MOVEMENTS_MIGRATION } from '@/db/migrations/004-movements';
import { PHOTOS_MIGRATION } from '@/db/migrations/005-photos';
import { TASKS_MIGRATION } from '@/db/migrations/006-tasks';
import { VERIFICATION_MIGRATION } from '@/db/migrations/007-verification';
import { STOCK_MIGRATION } from '@/db/migrations/008-stock';
import { CODE_LOOKUP_MIGRATION } from '@/db/migrations/009-code-lookup';
import { LOCATION_COUNTS_MIGRATION } from '@/db/migrations/010-location-counts';

/**
 * A database at `user_version` N has run the first N scripts, so a released script never changes: append a new one.
 *
 * Synced tables have no foreign keys and no secondary unique indexes, because pages arrive in any order and a pulled
 * code can equal a pending one. Columns declared JSON_TEXT or BOOLEAN are decoded when they are read.
 */
export const MIGRATIONS: readonly string[] = [
  SYNC_MIGRATION,
  ORGANISATION_MIGRATION,
  ASSETS_MIGRATION,
  MOVEMENTS_MIGRATION,
  PHOTOS_MIGRATION,
  TASKS_MIGRATION,
  VERIFICATION_MIGRATION,
  STOCK_MIGRATION,
  CODE_LOOKUP_MIGRATION,
  LOCATION_COUNTS_MIGRATION,
];
