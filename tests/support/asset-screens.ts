import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { upsertRows } from '@/db/rows';
import { listPendingChanges } from '@/db/sync/pending-changes';
import type { PendingChange } from '@/domain/changes/change';
import type { Asset, FormField } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetRow } from '@/tests/support/build-asset-row';

export const CATEGORY_ID = randomUUID();
export const ROOM_ID = randomUUID();
export const DEPOT_ID = randomUUID();
export const LAPTOP = buildAssetRow({
  description: 'Dell Latitude',
  serial_number: 'PF4K29XA',
  category_id: CATEGORY_ID,
  location_id: ROOM_ID,
});

/** Stores, as if pulled, the category Laptop with `fields`, the locations Room 1 and Depot, and `assets`. */
export function storeRegister(
  { database }: Account,
  fields: readonly FormField[] = [],
  assets: readonly Asset[] = [LAPTOP],
): Promise<void> {
  const form_template_id = fields.length > 0 ? randomUUID() : null;
  return database.write(async (transaction) => {
    if (form_template_id !== null) {
      await upsertRows(transaction, 'form_templates', [
        { id: form_template_id, name: 'Laptop', fields, version: 1 },
      ]);
    }
    await upsertRows(transaction, 'categories', [
      { id: CATEGORY_ID, name: 'Laptop', form_template_id, version: 1 },
    ]);
    await upsertRows(transaction, 'locations', [
      { id: ROOM_ID, name: 'Room 1', kind: 'room', version: 1 },
      { id: DEPOT_ID, name: 'Depot', kind: 'site', version: 1 },
    ]);
    await upsertRows(transaction, 'assets', assets);
  });
}

export function listQueuedChanges({ database }: Account): Promise<PendingChange[]> {
  return database.read(listPendingChanges);
}

export function advanceTimers(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTimers();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
