import { RuleError } from '@/domain/changes/rule-error';
import type { Role } from '@/domain/rows';
import { ApiError, NetworkError } from '@/services/api/errors';
import { buildCategoryInsert, buildLocationInsert } from '@/tests/support/build-changes';
import { createOrganisation, type GoServer } from '@/tests/support/go-server';

import { ASSET_ACTIONS } from './actions/asset-actions';
import { ORGANISATION_ACTIONS } from './actions/organisation-actions';
import { STOCK_ACTIONS } from './actions/stock-actions';
import { TASK_ACTIONS } from './actions/task-actions';
import { VERIFICATION_ACTIONS } from './actions/verification-actions';
import { findViolations } from './find-violations';
import { Random } from './random';
import { resolveRefusals } from './resolve-refusals';
import { SimulatedDevice } from './simulated-device';

const DEVICE_ROLES: readonly Role[] = ['officer', 'officer', 'controller', 'supervisor', 'supervisor'];
const ACTIONS = [
  ...ASSET_ACTIONS,
  ...ORGANISATION_ACTIONS,
  ...TASK_ACTIONS,
  ...VERIFICATION_ACTIONS,
  ...STOCK_ACTIONS,
].flatMap((action) => Array.from({ length: action.weight }, () => action));
const DAY_MS = 86_400_000;
const ACTIONS_PER_SERVER_KILL = 500;
const MAX_DRAIN_ROUNDS = 50;

export type SimulationResult = {
  savedCount: number;
  discardedCount: number;
  killCount: number;
  violations: string[];
};

/** A refusal, an outage and a kill are part of the run. Any other error is a defect. */
function isExpectedError(device: SimulatedDevice, error: unknown): boolean {
  const isRefusal = error instanceof RuleError || (error instanceof ApiError && error.problem.status !== 500);
  return device.isKilled || isRefusal || error instanceof NetworkError;
}

/** Resolves to whether the app was killed. */
async function runStep(device: SimulatedDevice): Promise<boolean> {
  const { random, app } = device;
  if (random.nextBoolean(0.1)) app.services.network.setConnected(random.nextBoolean(0.7));
  if (random.nextBoolean(0.01)) device.clockErrorMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
  if (random.nextBoolean(0.04)) device.scheduleKill(1 + random.nextInteger(120));

  // The sync overlaps the action, as it does in the app.
  const sync = random.nextBoolean(0.3) ? app.account.sync.syncNow() : null;
  try {
    await random.pickItem(ACTIONS).perform(device);
    await sync;
    if (random.nextBoolean(0.15)) await resolveRefusals(device);
  } catch (error) {
    if (!isExpectedError(device, error)) throw error;
  }
  await sync;
  const { isKilled } = device;
  if (isKilled) await device.restart();
  return isKilled;
}

async function drainQueues(devices: readonly SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    await device.stopFaults();
    for (let round = 0; round < MAX_DRAIN_ROUNDS; round += 1) {
      await device.app.account.retryPhotos();
      await device.app.sync();
      if ((await device.app.listPendingChanges()).length === 0) break;
      await resolveRefusals(device, true);
    }
  }
  for (const device of devices) await device.app.sync();
}

/** Five devices act at the same time, with faults, in a new organisation. `server` is killed and started again. */
export async function runSimulation(
  server: GoServer,
  seed: number,
  actionCount: number,
): Promise<SimulationResult> {
  const { logins, serverUrl } = await createOrganisation(server);
  const devices = DEVICE_ROLES.map(
    (role, index) => new SimulatedDevice(role, { serverUrl, ...logins[role] }, new Random(seed * 10 + index)),
  );
  for (const device of devices) {
    device.clockErrorMs = device.random.pickItem([-DAY_MS, 0, DAY_MS]);
    await device.app.session.signIn(device.credentials);
    await device.app.sync();
    await device.saveAction({ changes: [buildCategoryInsert(), buildLocationInsert()] });
    device.hasNetworkFaults = true;
  }

  let stepCount = 0;
  let killCount = 0;
  let serverRestart = Promise.resolve();
  await Promise.all(
    devices.map(async (device) => {
      while (stepCount < actionCount) {
        stepCount += 1;
        if (stepCount % ACTIONS_PER_SERVER_KILL === ACTIONS_PER_SERVER_KILL / 2)
          serverRestart = serverRestart.then(server.restart);
        if (await runStep(device)) killCount += 1;
        // The kill meets the requests in flight. Without this wait, the run could end before the server is back.
        if (device.random.nextBoolean(0.2)) await serverRestart;
      }
    }),
  );
  await serverRestart;
  await drainQueues(devices);

  const sumSizes = (getIds: (device: SimulatedDevice) => Set<string>): number =>
    devices.reduce((sum, device) => sum + getIds(device).size, 0);
  return {
    savedCount: sumSizes(({ savedChangeIds }) => savedChangeIds),
    discardedCount: sumSizes(({ discardedIds }) => discardedIds),
    killCount,
    violations: await findViolations(server.databaseUrl, devices),
  };
}
