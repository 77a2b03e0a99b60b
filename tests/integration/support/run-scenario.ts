import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '@/domain/changes/change';
import type { Asset, Role, Schemas, VerificationItem } from '@/domain/rows';
import { getItemId } from '@/domain/verification/verification-item';
import { signInDevice } from '@/tests/integration/support/devices';
import { buildMovementInsert } from '@/tests/support/build-changes';
import { buildRunInsert } from '@/tests/support/build-run-changes';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import type { TestDevice } from '@/tests/support/test-device';

const MINUTE_MS = 60_000;

type ScenarioDevice = {
  device: TestDevice;
  /** Queues `changes` as if that had happened `minuteCount` minutes ago, which fixes their order across devices. */
  queueEarlier(minuteCount: number, ...changes: ChangeInput[]): Promise<void>;
  queueMovement(assetId: string, values: Omit<Schemas['MovementInsert'], 'asset_id'>): Promise<void>;
  getAsset(assetId: string): Promise<Asset>;
  getItem(runId: string, assetId: string): Promise<VerificationItem>;
  /** Syncs, and expects the server to have accepted every change and derived what the device had shown. */
  syncUnchanged(): Promise<void>;
};

/** Without what only the server sets: versions, and timestamps that it clamps. */
function describeRow(row: object): object {
  const fields = Object.entries(row).filter(([field]) => field !== 'version');
  return Object.fromEntries(
    fields.map(([field, value]) => [field, /(^|_)at$/.test(field) ? value !== null : value]),
  );
}

async function describeRows(device: TestDevice): Promise<object[]> {
  const tables = ['assets', 'movements', 'verification_runs', 'verification_items'] as const;
  const rows = (await Promise.all(tables.map((table) => device.findRows(table)))).flat();
  return rows.sort((first, second) => first.id.localeCompare(second.id)).map(describeRow);
}

async function signInScenarioDevice(organisation: TestOrganisation, role: Role): Promise<ScenarioDevice> {
  let clockShiftMs = 0;
  const services = createNodeServices({ getCurrentTime: () => Date.now() + clockShiftMs });
  const device = await signInDevice(organisation, role, services);
  const getAsset = (assetId: string): Promise<Asset> => device.getRow('assets', assetId);

  return {
    device,
    getAsset,
    getItem: (runId, assetId) => device.getRow('verification_items', getItemId(runId, assetId)),
    async queueEarlier(minuteCount, ...changes) {
      clockShiftMs = -minuteCount * MINUTE_MS;
      await device.queueChanges(...changes);
      clockShiftMs = 0;
    },
    queueMovement: async (assetId, values) =>
      device.queueChanges(buildMovementInsert(await getAsset(assetId), values)),
    async syncUnchanged() {
      const localRows = await describeRows(device);
      await device.sync();
      expect(await device.listPendingChanges()).toEqual([]);
      expect(await describeRows(device)).toEqual(localRows);
    },
  };
}

type Building = {
  id: string;
  room1Id: string;
  room2Id: string;
  /** In Room 1, with the serial number `serialNumber`. */
  laptopId: string;
  serialNumber: string;
  /** In Room 1. */
  chairId: string;
};

/** Creates a building with two rooms and two assets, registered a day ago. */
async function createBuilding({ api: { supervisor } }: TestOrganisation): Promise<Building> {
  const id = await supervisor.insertRow('locations', { name: 'Town hall', kind: 'building' });
  const room1Id = await supervisor.insertRow('locations', { name: 'Room 1', kind: 'room', parent_id: id });
  const room2Id = await supervisor.insertRow('locations', { name: 'Room 2', kind: 'room', parent_id: id });
  const category_id = await supervisor.insertRow('categories', { name: 'Equipment' });
  const [laptopId, chairId, serialNumber] = [randomUUID(), randomUUID(), randomUUID()];
  await supervisor.pushChanges(
    [laptopId, chairId].map((record_id) => ({
      table: 'assets',
      op: 'insert',
      record_id,
      occurred_at: new Date(Date.now() - 24 * 60 * MINUTE_MS).toISOString(),
      payload: {
        code: record_id,
        description: record_id === laptopId ? 'Laptop' : 'Chair',
        serial_number: record_id === laptopId ? serialNumber : null,
        category_id,
        location_id: room1Id,
        condition: 'good',
      },
    })),
  );
  return { id, room1Id, room2Id, laptopId, serialNumber, chairId };
}

export type RunScenario = Building & {
  supervisor: ScenarioDevice;
  officer: ScenarioDevice;
  colleague: ScenarioDevice;
  /** Creates a run an hour ago, delivers it to every device and resolves to its id. */
  createRun(locationId: string, values?: Partial<Schemas['VerificationRunInsert']>): Promise<string>;
  /** Syncs the devices in the order given, then all of them, and expects no change to be refused. */
  syncAll(...firstDevices: ScenarioDevice[]): Promise<void>;
};

/** Returns one object whose devices last for the test file and whose building is new in each test. */
export function setUpRunScenario(): RunScenario {
  let organisation: TestOrganisation;
  const listDevices = (): ScenarioDevice[] => [scenario.supervisor, scenario.officer, scenario.colleague];
  const scenario = {
    async createRun(locationId, values) {
      const insert = buildRunInsert(locationId, values);
      await scenario.supervisor.queueEarlier(60, insert);
      await scenario.supervisor.syncUnchanged();
      await scenario.syncAll();
      return insert.record_id;
    },
    async syncAll(...firstDevices) {
      for (const { device } of [...firstDevices, ...listDevices()]) {
        await device.sync();
        expect(await device.listPendingChanges()).toEqual([]);
      }
    },
  } as RunScenario;

  beforeAll(async () => {
    organisation = await createOrganisation();
    scenario.supervisor = await signInScenarioDevice(organisation, 'supervisor');
    scenario.officer = await signInScenarioDevice(organisation, 'officer');
    scenario.colleague = await signInScenarioDevice(organisation, 'controller');
  });

  beforeEach(async () => {
    Object.assign(scenario, await createBuilding(organisation));
    await scenario.syncAll();
  });

  afterAll(() => Promise.all(listDevices().map(({ device }) => device.account.close())));

  return scenario;
}
