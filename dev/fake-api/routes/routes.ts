import { createEmptyResponse, type Routes } from '../route';
import { ACCOUNT_ROUTES } from './account-routes';
import { MERGE_ROUTES } from './merge-routes';
import { PHOTO_ROUTES } from './photo-routes';
import { PULL_ROUTES } from './pull-routes';
import { PUSH_ROUTES } from './push-routes';
import { STOCK_ROUTES } from './stock-routes';

/** Any other route answers 501: file import, export and labels need the Go server. */
export const ROUTES: Routes = {
  'GET /healthz': async () => createEmptyResponse(200),
  ...ACCOUNT_ROUTES,
  ...MERGE_ROUTES,
  ...PUSH_ROUTES,
  ...PULL_ROUTES,
  ...PHOTO_ROUTES,
  ...STOCK_ROUTES,
};
