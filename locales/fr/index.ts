import admin from './admin.json';
import assets from './assets.json';
import auth from './auth.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import photos from './photos.json';
import pickers from './pickers.json';
import scan from './scan.json';
import stock from './stock.json';
import sync from './sync.json';
import tasks from './tasks.json';
import templates from './templates.json';
import transfer from './transfer.json';
import verification from './verification.json';

export const fr = {
  admin,
  assets,
  auth,
  checkout,
  common,
  errors,
  home,
  photos,
  pickers,
  scan,
  stock,
  sync,
  tasks,
  templates,
  transfer,
  verification,
};
