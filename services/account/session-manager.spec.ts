import { createSessionManager } from '@/services/account/session-manager';
import { createNodeServices } from '@/tests/support/node-services';

it('ignores a session that an earlier installation left in the keychain', async () => {
  const services = createNodeServices();
  await services.secureStorage.setItem('session', JSON.stringify({ serverUrl: 'http://127.0.0.1' }));
  const sessionManager = createSessionManager(services, jest.fn());

  await sessionManager.restoreSession();

  expect(sessionManager.state.getState().status).toBe('signed_out');
});
