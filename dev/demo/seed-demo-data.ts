import type { DemoData } from './demo-data';
import { seedMovements } from './seed-movements';
import { seedOrganisation } from './seed-organisation';
import { seedRegister } from './seed-register';
import { seedStock } from './seed-stock';
import { seedTasks } from './seed-tasks';
import { seedVerification } from './seed-verification';

/** Fills an empty organisation through the public API, so that one seed serves the Go server and the fake API. */
export async function seedDemoData(api: DemoData['api']): Promise<void> {
  const organisation = await seedOrganisation(api.supervisor);
  const assets = await seedRegister(api.officer, organisation);
  const demo: DemoData = {
    ...organisation,
    api,
    assets,
    getAssetId(code) {
      const asset = assets.find((candidate) => candidate.code === code);
      if (asset === undefined) throw new Error(`The demo register has no asset with code ${code}`);
      return asset.id;
    },
  };
  await seedMovements(demo);
  await seedVerification(demo);
  await seedTasks(demo);
  await seedStock(demo);
}
