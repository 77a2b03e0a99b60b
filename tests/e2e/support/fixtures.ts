import { test as baseTest } from '@playwright/test';

import type { Role } from '@/dev/demo/demo-logins';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';

import { createDevice, type Device, type DeviceOptions } from './device';

export type OpenDevice = (role: Role | 'signed-out', options?: DeviceOptions) => Promise<Device>;

type Fixtures = {
  /** A new, empty organisation with an officer, a controller and a supervisor. */
  organisation: TestOrganisation;
  /** The supervisor's API session. `organisation.api` has one for each role. */
  api: TestOrganisation['api']['supervisor'];
  /** Opens the app on a new device, on Home when signed in. A page or console error fails the test. */
  openDevice: OpenDevice;
};

export const test = baseTest.extend<Fixtures>({
  organisation: async ({}, provide) => provide(await createOrganisation()),

  api: ({ organisation }, provide) => provide(organisation.api.supervisor),

  openDevice: async ({ browser, organisation }, provide) => {
    const devices: Device[] = [];
    await provide(async (role, options) => {
      const device = await createDevice(
        browser,
        role === 'signed-out' ? null : organisation.logins[role],
        options,
      );
      devices.push(device);
      await device.restart();
      if (role !== 'signed-out') await device.waitForTabs();
      return device;
    });
    for (const device of devices) await device.close();
  },
});

export { expect } from '@playwright/test';
