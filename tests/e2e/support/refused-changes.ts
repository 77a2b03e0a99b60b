import type { Page } from '@playwright/test';

import type { ApiSession } from '@/dev/demo/api-session';
import type { Asset } from '@/domain/rows';

import type { Device } from './device';

/** `api` acts as the colleague whose change reaches the server first. */
type Participants = { device: Device; api: ApiSession };

async function insertAsset(api: ApiSession): Promise<Asset> {
  await api.insertRow('assets', {
    code: 'A-0142',
    description: 'Dell Latitude 5440 laptop',
    condition: 'good',
    category_id: await api.insertRow('categories', { name: 'Laptop' }),
    location_id: await api.insertRow('locations', { name: 'Room 12', kind: 'room' }),
  });
  return (await api.pullRows('assets'))[0] as Asset;
}

/** Inserts an asset, waits until the device has it, and takes the device offline. */
export async function prepareOfflineAsset({ device, api }: Participants): Promise<Asset> {
  const asset = await insertAsset(api);
  await device.restart(`/asset/${asset.id}`);
  await device.page.getByRole('heading', { name: asset.description }).waitFor();
  await device.setOffline(true);
  return asset;
}

async function saveForm(page: Page, buttonName: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('status').waitFor();
}

export async function editCondition(device: Device, asset: Asset, conditionLabel: string): Promise<void> {
  await device.restart(`/asset/${asset.id}/edit`);
  await device.page.getByRole('radio', { name: conditionLabel }).click();
  await saveForm(device.page, 'Save');
}

export async function checkOutToSelf(device: Device, asset: Asset): Promise<void> {
  await device.restart(`/check-out?assetId=${asset.id}`);
  await device.page.getByRole('radio', { name: 'Me', exact: true }).click();
  await saveForm(device.page, /^Check out to/);
}

async function reconnectOnSettings(device: Device): Promise<void> {
  await device.restart('/settings');
  await device.setOffline(false);
  await device.page.getByText('1 change needs your decision').last().waitFor();
}

/** The device sets the condition to Poor, and the colleague to Fair. Ends on Sync & settings. */
export async function causeEditConflict({ device, api }: Participants): Promise<void> {
  const asset = await prepareOfflineAsset({ device, api });
  await editCondition(device, asset, 'Poor');
  await api.pushChanges([
    {
      table: 'assets',
      op: 'update',
      record_id: asset.id,
      base_version: asset.version,
      payload: { condition: 'fair' },
    },
  ]);
  await reconnectOnSettings(device);
}

/** The device checks the asset out to its user, and the colleague to Priya Nair. Ends on Sync & settings. */
export async function causeCustodyConflict({ device, api }: Participants): Promise<void> {
  const asset = await prepareOfflineAsset({ device, api });
  await checkOutToSelf(device, asset);
  await api.insertRow('movements', {
    asset_id: asset.id,
    kind: 'check_out',
    base_movement_id: asset.custody_movement_id,
    to_user_id: await api.insertRow('user_profiles', { display_name: 'Priya Nair' }),
  });
  await reconnectOnSettings(device);
  // The holder's name arrives with the pull that follows the refusal.
  await device.page.getByRole('group', { name: 'On the server' }).getByText('Priya Nair').waitFor();
}

/** The device and the colleague both register A-0200. Ends on Sync & settings. */
export async function causeDuplicateCode({ device, api }: Participants): Promise<void> {
  const { id, category_id, location_id } = await prepareOfflineAsset({ device, api });
  await device.restart(`/asset/new?duplicateOf=${id}`);
  await device.page.getByRole('textbox', { name: 'Code', exact: true }).fill('A-0200');
  await saveForm(device.page, 'Save');
  await api.insertRow('assets', {
    code: 'A-0200',
    description: 'Epson projector',
    condition: 'good',
    category_id,
    location_id,
  });
  await reconnectOnSettings(device);
}
