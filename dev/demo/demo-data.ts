import type { ApiSession } from './api-session';
import type { Role } from './demo-logins';
import type { DemoOrganisation } from './seed-organisation';
import type { DemoAsset } from './seed-register';

/** What the seed of each area builds on. */
export type DemoData = DemoOrganisation & {
  api: Record<Role, ApiSession>;
  assets: readonly DemoAsset[];
  getAssetId(code: string): string;
};
