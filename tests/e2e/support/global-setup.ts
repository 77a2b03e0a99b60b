import { shareServer, startGoServer } from '@/tests/support/go-server';

import { buildPreview, servePreview } from './serve-preview';

export default async function startServers(): Promise<() => Promise<void>> {
  buildPreview();
  const preview = await servePreview();
  const server = await startGoServer({ CORS_ORIGINS: preview.url });
  process.env.PREVIEW_URL = preview.url;
  shareServer(server);

  return async () => {
    await Promise.all([preview.stop(), server.stop()]);
  };
}
