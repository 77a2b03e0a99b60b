import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { findLocalValue } from '@/db/local-values';
import { migrateDatabase } from '@/db/migrate-database';
import { MIGRATIONS } from '@/db/migrations/migrations';
import { readPicture } from '@/dev/demo/upload-demo-photo';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import { createMemorySqlite, wrapSqlite } from '@/tests/support/node-sqlite';
import { TestDevice } from '@/tests/support/test-device';

const FIRST_RELEASE_VERSION = 10;

const getFixtureId = (suffix: string): string => `00000000-0000-4000-8000-0000000000${suffix}`;
const SERVER_ASSET_ID = getFixtureId('a1');
const QUEUED_ASSET_ID = getFixtureId('a2');
const CONFLICT_ID = getFixtureId('c1');
const REJECTION_ID = getFixtureId('c2');
const PHOTO_ID = getFixtureId('d1');

let organisation: TestOrganisation;
let device: TestDevice;

async function createServerRows(): Promise<void> {
  const [category_id, location_id] = [getFixtureId('01'), getFixtureId('02')];
  const asset = { code: 'A-0001', description: 'Dell Latitude', condition: 'good', category_id, location_id };
  await organisation.api.supervisor.pushChanges([
    { table: 'categories', op: 'insert', record_id: category_id, payload: { name: 'Laptop' } },
    { table: 'locations', op: 'insert', record_id: location_id, payload: { name: 'Room 1', kind: 'room' } },
    { table: 'assets', op: 'insert', record_id: SERVER_ASSET_ID, payload: asset },
    { table: 'assets', op: 'update', record_id: SERVER_ASSET_ID, payload: { description: 'Theirs' } },
  ]);
}

beforeAll(async () => {
  organisation = await createOrganisation();
  await createServerRows();

  const connection = wrapSqlite(new Sqlite(':memory:'));
  await migrateDatabase(connection, MIGRATIONS.slice(0, FIRST_RELEASE_VERSION));
  await connection.executeScript(readFileSync('tests/integration/fixtures/first-release.sql', 'utf8'));
  device = new TestDevice(
    createNodeServices({ sqlite: { ...createMemorySqlite(), openDatabase: async () => connection } }),
  );
  await device.session.signIn({ serverUrl: organisation.serverUrl, ...organisation.logins.officer });
  await device.account.photoFiles.writePhoto(PHOTO_ID, await readPicture('laptop'));
  await device.sync();
});

const pullAssets = () => organisation.api.supervisor.pullRows('assets');

describe('a database of the first release', () => {
  it('sends its queued change', async () => {
    expect(await pullAssets()).toContainEqual(expect.objectContaining({ id: QUEUED_ASSET_ID }));
  });

  it('uploads its pending photo', async () => {
    expect(await organisation.api.supervisor.pullRows('photos')).toMatchObject([{ id: PHOTO_ID }]);
  });

  it('keeps its draft', async () => {
    const draft = await device.account.database.read((reader) =>
      findLocalValue(reader, 'drafts', 'asset:new'),
    );

    expect(draft).toMatchObject({ code: 'A-0004', description: 'Projector' });
  });

  it('lets the user resolve its conflict', async () => {
    await device.account.resolveChange(CONFLICT_ID, { kind: 'keep_mine' });
    await device.sync();

    expect(await pullAssets()).toContainEqual(expect.objectContaining({ description: 'Mine' }));
  });

  it('lets the user correct its rejected change', async () => {
    await device.account.resolveChange(REJECTION_ID, { kind: 'change_code', code: 'A-0003' });
    await device.sync();

    expect(await pullAssets()).toContainEqual(expect.objectContaining({ code: 'A-0003' }));
  });
});
