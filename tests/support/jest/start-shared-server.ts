import { type GoServer, shareServer, startGoServer } from '../go-server';

declare global {
  var sharedGoServer: GoServer | undefined;
}

export default async function startSharedServer(): Promise<void> {
  globalThis.sharedGoServer = await startGoServer();
  shareServer(globalThis.sharedGoServer);
}
