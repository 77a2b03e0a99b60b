import { seedDemoData } from '@/dev/demo/seed-demo-data';
import { describeContract } from '@/tests/contract/support/describe-contract';

describeContract('demo data', (createOrganisation) => {
  it('seeds a register of 300 assets', async () => {
    const { api } = await createOrganisation();
    await seedDemoData(api);

    expect(await api.officer.pullRows('assets')).toHaveLength(300);
  }, 120_000);
});
