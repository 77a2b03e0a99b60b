import { type Browser, expect, type Page } from '@playwright/test';

import type { Login } from '@/dev/demo/demo-logins';
import type {} from '@/dev/preview/preview-controls';
import {
  type Coordinates,
  DISPLAYS,
  type DisplayName,
  type PreviewSettings,
  SETTINGS_STORAGE_KEY,
} from '@/dev/preview/preview-settings';
import type { HapticPattern, PermissionStatus } from '@/services/services';
import { getSharedServer } from '@/tests/support/go-server';

export type DeviceOptions = Partial<PreviewSettings> & { timeZone?: string; pixelRatio?: number };

// Chromium logs each failed request, including the refusals that the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const TAP_COUNT_KEY = 'tap-count';

/** The app in a browser context of its own, with the controls of the imitated device. */
export class Device {
  private readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
        this.errors.push(message.text());
    });
  }

  /** Starts the app again at `route`. Its database, files, session and device settings remain. */
  async restart(route = '/'): Promise<void> {
    await this.page.goto(route);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Waits until the first download has finished and the tabs show. */
  async waitForTabs(): Promise<void> {
    await this.page.getByRole('tab').first().waitFor({ timeout: 60_000 });
  }

  async updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    await this.page.evaluate((settings) => window.preview.updateSettings(settings), changes);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.updateSettings({ networkMode: isOffline ? 'offline' : 'online' });
  }

  /** With null, no fix arrives. */
  async setPosition(position: Coordinates | null): Promise<void> {
    await this.updateSettings({ position });
  }

  async setPermission(name: 'camera' | 'location', status: PermissionStatus): Promise<void> {
    await this.updateSettings({ [`${name}Permission`]: status });
  }

  async setDisplay(displayName: DisplayName): Promise<void> {
    const { width, height } = DISPLAYS[displayName];
    await this.page.setViewportSize({ width, height });
    await this.updateSettings({ displayName });
  }

  /** Waits for the camera, then shows it the labels with `codes`, all in the same frames. */
  async scan(...codes: string[]): Promise<void> {
    await this.page.waitForFunction(() => window.preview.isCameraRunning());
    await this.page.evaluate((labelCodes) => Promise.all(labelCodes.map(window.preview.scanCode)), codes);
  }

  /** Selects `day` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(day: string): Promise<void> {
    const picker = this.page.getByTestId('date-picker');
    await picker.fill(day);
    await this.page.getByRole('button', { name: 'Done', exact: true }).last().click();
    await picker.waitFor({ state: 'detached' });
  }

  async clearCacheDirectory(): Promise<void> {
    await this.page.evaluate(() => window.preview.clearCacheDirectory());
  }

  getPlayedHaptics(): Promise<HapticPattern[]> {
    return this.page.evaluate(() => window.preview.playedHaptics);
  }

  /** Resolves to the number of taps that `steps` makes. `fill` and `scan` make none. */
  async countTaps(steps: () => Promise<void>): Promise<number> {
    await this.page.evaluate((key) => sessionStorage.removeItem(key), TAP_COUNT_KEY);
    await steps();
    return this.page.evaluate((key) => Number(sessionStorage.getItem(key)), TAP_COUNT_KEY);
  }

  /** Fails the test if the page has thrown or logged an error since the last call. */
  expectNoErrors(): void {
    expect.soft(this.errors.splice(0), 'page and console errors').toEqual([]);
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.expectNoErrors();
  }
}

/** Creates a device that signs in as `login` when it starts. Call `restart` to start it. */
export async function createDevice(
  browser: Browser,
  login: Login | null,
  options: DeviceOptions = {},
): Promise<Device> {
  const { timeZone = 'UTC', pixelRatio = 1, ...overrides } = options;
  const settings = {
    serverUrl: getSharedServer().url,
    isFrameEnabled: false,
    displayName: 'phone',
    pendingLogin: login,
    ...overrides,
  } satisfies Partial<PreviewSettings>;
  const { width, height } = DISPLAYS[settings.displayName ?? 'phone'];
  const previewUrl = String(process.env.PREVIEW_URL);

  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    // Chromium applies the text size setting only in mobile emulation.
    isMobile: true,
    locale: 'en-GB',
    timezoneId: timeZone,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: [{ name: SETTINGS_STORAGE_KEY, value: JSON.stringify(settings) }],
        },
      ],
    },
  });
  await context.addInitScript((key) => {
    const countTap = (): void => sessionStorage.setItem(key, String(Number(sessionStorage.getItem(key)) + 1));
    window.addEventListener('pointerdown', countTap, { capture: true });
  }, TAP_COUNT_KEY);
  return new Device(await context.newPage());
}
