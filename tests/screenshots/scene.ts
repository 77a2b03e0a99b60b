import type { Locator, Page } from '@playwright/test';

import type { ApiSession } from '@/dev/demo/api-session';
import type { Login, Role } from '@/dev/demo/demo-logins';
import type { DisplayName } from '@/dev/preview/preview-settings';
import type { Device } from '@/tests/e2e/support/device';

import type { VariantName } from './variants';

export type SceneContext = {
  page: Page;
  device: Device;
  /** A supervisor's session in the scene's organisation. */
  api: ApiSession;
  logins: Record<Role, Login>;
};

/** A screen in one state. Each file in scenes/ exports the `scenes` of one area. */
export type Scene = {
  name: string;
  role: Role | 'signed-out';
  /** Defaults to `demo`, which all scenes share: a scene that saves anything should use `empty`. */
  organisation?: 'demo' | 'empty';
  /** Gives a demo scene a new device instead of the role's shared one. Use it to leave unsynced changes. */
  hasOwnDevice?: boolean;
  /** The display on which the steps run. Defaults to `phone`. */
  displayName?: DisplayName;
  /** Defaults to all variants. */
  variants?: readonly VariantName[];
  /** Starts on Home or Sign-in, in English, and ends by waiting for the content to capture. */
  steps(context: SceneContext): Promise<void>;
  /**
   * A press after `steps` that shows a dialog, toast or error. Such text keeps the language in which it opened, so
   * the scene runs once for each language and presses after the switch.
   */
  lastPress?: { getControl(page: Page): Locator; expectedRole: 'dialog' | 'status' | 'alert' };
};
