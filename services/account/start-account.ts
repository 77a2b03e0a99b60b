import type { Account } from '@/services/account/open-account';
import { startAssetIndexer } from '@/services/search/start-asset-indexer';

/** Starts the background work of a signed-in account. It ends when the account is closed. */
export function startAccount(account: Account): void {
  account.sync.start();
  account.addCloseListener(startAssetIndexer(account.database));
}
