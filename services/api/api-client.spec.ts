import { createPublicClient } from '@/services/api/api-client';
import { NetworkError } from '@/services/api/errors';
import type { NetworkService } from '@/services/services';

it.each(['{"access_token":"ab', ''])('throws NetworkError for the truncated body "%s"', async (text) => {
  const network: NetworkService = {
    fetch: async () => new Response(text),
    openSocket: jest.fn(),
    subscribeToConnectivity: jest.fn(),
  };
  const client = createPublicClient(network, 'http://127.0.0.1');

  await expect(client.POST('/auth/refresh', { body: { refresh_token: 'token' } })).rejects.toThrow(
    NetworkError,
  );
});
