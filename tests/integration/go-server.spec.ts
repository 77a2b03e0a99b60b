import { createOrganisation, startGoServer } from '@/tests/support/go-server';

it('creates an organisation with an account for each role', async () => {
  const { api } = await createOrganisation();

  const profiles = await api.supervisor.pullRows('user_profiles');

  expect(profiles.map(({ role }) => role).sort()).toEqual(['controller', 'officer', 'supervisor']);
});

it('keeps its data across a kill and a restart', async () => {
  const server = await startGoServer();
  try {
    const { api } = await createOrganisation(server);
    await api.officer.insertRow('categories', { name: 'Laptop' });

    await server.restart();

    expect(await api.officer.pullRows('categories')).toMatchObject([{ name: 'Laptop' }]);
  } finally {
    await server.stop();
  }
});
