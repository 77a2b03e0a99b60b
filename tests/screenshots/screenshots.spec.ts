import { readdirSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { type ApiSession, openApiSession } from '@/dev/demo/api-session';
import { DEMO_LOGINS, DEMO_ORGANISATION, type Login } from '@/dev/demo/demo-logins';
import { DEFAULT_SETTINGS } from '@/dev/preview/preview-settings';
import { createDemoOrganisation } from '@/dev/server/create-demo-organisation';
import { createDevice, type Device } from '@/tests/e2e/support/device';
import { createOrganisation, getSharedServer } from '@/tests/support/go-server';

import { captureVariant, expectNoAxeViolations } from './capture-variant';
import type { Scene, SceneContext } from './scene';
import { type Variant, type VariantName, VARIANTS } from './variants';

type Options = { area?: string; scene?: string; variant?: string; axe?: boolean };

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const AXE_VARIANTS: readonly VariantName[] = ['phone-light', 'phone-dark', 'tablet-light'];
const PIXEL_RATIO = 1.5;

const options: Options = JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}');

/** `filter` is a comma-separated list of name prefixes. */
function matchesFilter(name: string, filter = ''): boolean {
  return filter.split(',').some((prefix) => name.startsWith(prefix));
}

async function openDemoSession(): Promise<ApiSession> {
  const server = getSharedServer();
  // Playwright restarts its worker after a failure, so only the server knows whether the demo data exists.
  return openApiSession(server.url, DEMO_LOGINS.supervisor).catch(async () => {
    await createDemoOrganisation(server);
    return openApiSession(server.url, DEMO_LOGINS.supervisor);
  });
}

async function openOrganisation(scene: Scene): Promise<Pick<SceneContext, 'api' | 'logins'>> {
  if (scene.organisation !== 'empty') return { api: await openDemoSession(), logins: DEMO_LOGINS };
  const { api, logins } = await createOrganisation(getSharedServer(), DEMO_ORGANISATION.timeZone);
  return { api: api.supervisor, logins };
}

async function resetDevice(device: Device): Promise<void> {
  await device.updateSettings({
    ...DEFAULT_SETTINGS,
    serverUrl: getSharedServer().url,
    isFrameEnabled: false,
  });
  await device.page.emulateMedia({ colorScheme: 'light' });
  await device.setDisplay('phone');
}

const test = baseTest.extend<
  { openScene: (scene: Scene) => Promise<SceneContext> },
  { sharedDevices: Map<Login, Device> }
>({
  sharedDevices: [({}, provide) => provide(new Map()), { scope: 'worker' }],

  openScene: async ({ browser, sharedDevices }, provide) => {
    let releaseDevice: (() => void | Promise<void>) | undefined;
    await provide(async (scene) => {
      const organisation = await openOrganisation(scene);
      const login = scene.role === 'signed-out' ? null : organisation.logins[scene.role];
      const isShared = login !== null && scene.organisation !== 'empty' && !scene.hasOwnDevice;

      const usedDevice = isShared ? sharedDevices.get(login) : undefined;
      if (usedDevice) await resetDevice(usedDevice);
      const device =
        usedDevice ??
        (await createDevice(browser, login, {
          timeZone: DEMO_ORGANISATION.timeZone,
          pixelRatio: PIXEL_RATIO,
        }));
      if (isShared) sharedDevices.set(login, device);
      releaseDevice = () => (isShared ? device.expectNoErrors() : device.close());

      await device.restart();
      if (login) await device.waitForTabs();
      if (scene.displayName) await device.setDisplay(scene.displayName);
      return { ...organisation, device, page: device.page };
    });
    await releaseDevice?.();
  },
});

async function pressLastControl(
  { page }: SceneContext,
  { lastPress }: Scene,
  language: string,
): Promise<void> {
  if (!lastPress) return;
  // The locator names the control in English, so it is resolved before the switch.
  const control = await lastPress.getControl(page).elementHandle();
  await page.evaluate((languageCode) => window.preview.setLanguage(languageCode), language);
  await control?.click();
  await page.getByRole(lastPress.expectedRole).last().waitFor();
}

function defineSceneTest(area: string, scene: Scene, language: string, variantNames: VariantName[]): void {
  if (variantNames.length === 0) return;

  test(`${area}-${scene.name} (${language})`, async ({ openScene }) => {
    const context = await openScene(scene);
    await scene.steps(context);
    await pressLastControl(context, scene, language);
    for (const variantName of variantNames) {
      await captureVariant(
        context,
        VARIANTS[variantName],
        `screenshots/${variantName}/${area}-${scene.name}.png`,
      );
      if (options.axe && AXE_VARIANTS.includes(variantName))
        await expectNoAxeViolations(context.page, variantName);
    }
  });
}

function defineSceneTests(area: string, scene: Scene): void {
  const variantNames = (scene.variants ?? (Object.keys(VARIANTS) as VariantName[])).filter((name) =>
    matchesFilter(name, options.variant),
  );
  const getRunLanguage = ({ language }: Variant): string => (scene.lastPress && language ? language : 'en');
  for (const language of ['en', 'fr', 'es']) {
    defineSceneTest(
      area,
      scene,
      language,
      variantNames.filter((name) => getRunLanguage(VARIANTS[name]) === language),
    );
  }
}

const areas = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);
for (const area of areas.filter((name) => matchesFilter(name, options.area))) {
  // Playwright collects tests synchronously, which rules out a dynamic import.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { scenes }: { scenes: Scene[] } = require(path.join(SCENE_DIRECTORY, area));
  for (const scene of scenes.filter(({ name }) => matchesFilter(name, options.scene)))
    defineSceneTests(area, scene);
}
