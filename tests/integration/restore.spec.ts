import { randomUUID } from 'node:crypto';

import { readPicture } from '@/dev/demo/upload-demo-photo';
import { dropDatabase, getAdminDatabaseUrl, queryDatabase, renameDatabase } from '@/dev/server/postgres';
import { runServerCommand } from '@/dev/server/server-process';
import type { Asset } from '@/domain/rows';
import { queueRegistration, signInDevice } from '@/tests/integration/support/devices';
import { buildAssetUpdate, buildMovementInsert } from '@/tests/support/build-changes';
import {
  createOrganisation,
  startGoServer,
  type GoServer,
  type TestOrganisation,
} from '@/tests/support/go-server';
import type { TestDevice } from '@/tests/support/test-device';

let server: GoServer;
let organisation: TestOrganisation;
let officer: TestDevice;
let asset: Asset;
const photoId = randomUUID();

/** Copies the database, and resolves to a function that restores the copy as the deployment guide says. */
async function backUpDatabase(): Promise<() => Promise<void>> {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const backupName = `${name}_backup`;
  await server.kill();
  await queryDatabase(getAdminDatabaseUrl(), `CREATE DATABASE ${backupName} TEMPLATE ${name}`);
  await server.restart();
  return async () => {
    await server.kill();
    await dropDatabase(name);
    await renameDatabase(backupName, name);
    await runServerCommand(server.databaseUrl, ['increment-sync-epoch']);
    await server.restart();
  };
}

beforeAll(async () => {
  server = await startGoServer();
  organisation = await createOrganisation(server);
  officer = await signInDevice(organisation, 'officer');
  asset = await queueRegistration(officer);
  await officer.sync();
  const restoreDatabase = await backUpDatabase();

  await officer.account.photoFiles.writePhoto(photoId, await readPicture('laptop'));
  await officer.account.queueChanges({
    changes: [
      buildAssetUpdate(asset.id, { condition: 'fair', description: 'After the backup' }),
      buildMovementInsert(asset, { kind: 'check_out', to_user_id: officer.account.userId }),
    ],
    photos: [
      {
        id: photoId,
        parent_type: 'asset',
        parent_id: asset.id,
        taken_at: asset.created_at,
        is_signature: false,
      },
    ],
  });
  await officer.sync();
  await officer.queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));

  await restoreDatabase();
  await officer.sync();
}, 120_000);

afterAll(() => server.stop());

it('resends the changes that the backup lacks', async () => {
  expect(await organisation.api.supervisor.pullRows('assets')).toMatchObject([
    { description: 'After the backup', status: 'checked_out' },
  ]);
});

it('resends the photos that the backup lacks', async () => {
  expect(await organisation.api.supervisor.pullRows('photos')).toMatchObject([{ id: photoId }]);
});

it('applies unsynced work after the resent changes', async () => {
  expect(await organisation.api.supervisor.pullRows('assets')).toMatchObject([{ condition: 'poor' }]);
  expect(await officer.listPendingChanges()).toEqual([]);
});

it('does not repeat what the backup has', async () => {
  expect(await organisation.api.supervisor.pullRows('movements')).toHaveLength(2);
});
