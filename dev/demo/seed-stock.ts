import { randomUUID } from 'node:crypto';

import { getCountId } from '@/domain/stock/stock-count';

import { requireData } from './api-session';
import type { DemoData } from './demo-data';

type StoreName = 'Depot store' | 'IT store';

/** Code, name, unit, reorder level, and the delivered quantity in each store. */
const ITEMS = [
  ['S-1044', 'Shaft seal 22 mm', 'each', 8, { 'Depot store': 24 }],
  ['S-1102', 'Safety gloves, large', 'pairs', 20, { 'Depot store': 60 }],
  ['S-1210', 'Hydraulic oil ISO 46', 'litres', 25, { 'Depot store': 72.5 }],
  ['S-1315', 'LED tube 1200 mm', 'each', 15, { 'Depot store': 12 }],
  ['S-1320', 'Cable ties 300 mm', 'packs', 10, { 'Depot store': 35, 'IT store': 12 }],
  ['S-1408', 'Bearing 6204-2RS', 'each', 6, { 'Depot store': 14 }],
  ['S-1511', 'Hi-vis vest', 'each', 10, { 'Depot store': 28 }],
  ['S-1623', 'Road marking paint, white', 'litres', 40, { 'Depot store': 30 }],
  ['S-1730', 'Pipe clamp 50 mm', 'each', 0, { 'Depot store': 46 }],
  ['6009510800210', 'AA batteries', 'packs', 12, { 'Depot store': 18, 'IT store': 30 }],
  ['S-2040', 'Network cable Cat 6', 'metres', 100, { 'IT store': 305 }],
  ['S-2115', 'Toner IM C3010, black', 'each', 3, { 'IT store': 2 }],
  ['S-2208', 'USB-C charger 65 W', 'each', 5, { 'IT store': 16 }],
  ['S-2301', 'Wireless mouse', 'each', 5, { 'IT store': 22 }],
] as const satisfies readonly (readonly [
  string,
  string,
  string,
  number,
  Partial<Record<StoreName, number>>,
])[];

type ItemCode = (typeof ITEMS)[number][0];

/** Code, store, quantity, recipient and reason. A reason that is the title of a service job makes it a part. */
const DISBURSEMENTS: readonly (readonly [ItemCode, StoreName, number, string, string])[] = [
  ['S-1044', 'Depot store', 3, 'Water services', 'Pump overhaul'],
  ['S-1044', 'Depot store', 1, 'Water services', 'Service the borehole pump'],
  ['S-1102', 'Depot store', 12, 'Parks and gardens', 'Seasonal staff'],
  ['S-1102', 'Depot store', 2, 'Thabo Khumalo', 'Replacement pair'],
  ['S-1210', 'Depot store', 12.5, 'Roads and transport', 'Tipper service'],
  ['S-2040', 'IT store', 42.5, 'Mei Chen', 'Planning office refit'],
  ['S-2115', 'IT store', 2, 'Priya Nair', 'Reception printer'],
];

/** Code, the system quantity that the counter saw, and the counted quantity. */
const COUNTS: Record<StoreName, readonly (readonly [ItemCode, number, number])[]> = {
  'Depot store': [
    ['S-1511', 28, 28],
    ['S-1408', 14, 14],
    ['S-1315', 12, 11],
    ['S-1210', 60, 62.5],
    ['S-1102', 40, 40],
  ],
  'IT store': [
    ['S-2040', 305, 262.5],
    ['S-2208', 16, 14],
    ['S-2301', 22, 23],
    ['S-1320', 12, 12],
    ['6009510800210', 30, 27],
  ],
};

type ItemIdsByCode = Record<ItemCode, string>;

async function seedLedger({ api, locationIds }: DemoData): Promise<ItemIdsByCode> {
  const { client, insertRow } = api.controller;
  const itemIds = {} as ItemIdsByCode;
  for (const [index, [code, name, unit, reorder_level, deliveries]] of ITEMS.entries()) {
    itemIds[code] = await insertRow('stock_items', { code, name, unit, reorder_level });
    for (const [store, qty] of Object.entries(deliveries) as [StoreName, number][]) {
      const body = {
        id: randomUUID(),
        item_id: itemIds[code],
        location_id: locationIds[store],
        qty,
        reason: `DN-${4810 + index}`,
      };
      await requireData(client.POST('/stock/receive', { body }));
    }
  }
  const tasks = await api.officer.pullRows('tasks');
  for (const [code, store, qty, recipient, reason] of DISBURSEMENTS) {
    const task_id = tasks.find(({ title }) => title === reason)?.id;
    const body = { item_id: itemIds[code], location_id: locationIds[store], qty, recipient, reason, task_id };
    await requireData(api.officer.client.POST('/stock/disburse', { body }));
  }
  const stores = { from_location_id: locationIds['Depot store'], to_location_id: locationIds['IT store'] };
  await requireData(
    client.POST('/stock/transfer', {
      body: { id: randomUUID(), item_id: itemIds['S-1102'], ...stores, qty: 6 },
    }),
  );
  return itemIds;
}

async function seedTake(
  { api, locationIds }: DemoData,
  itemIds: ItemIdsByCode,
  store: StoreName,
): Promise<string> {
  const take_id = await api.controller.insertRow('stock_takes', { location_id: locationIds[store] });
  await api.controller.pushChanges(
    COUNTS[store].map(([code, system_qty, counted_qty]) => ({
      table: 'stock_counts',
      op: 'insert',
      record_id: getCountId(take_id, itemIds[code]),
      payload: { take_id, item_id: itemIds[code], system_qty, counted_qty },
    })),
  );
  return take_id;
}

/** Two stores with a ledger: one is being counted, and the other's take waits for approval. */
export async function seedStock(demo: DemoData): Promise<void> {
  for (const name of ['Water services', 'Parks and gardens', 'Roads and transport']) {
    await demo.api.supervisor.insertRow('cost_centres', { name });
  }
  const itemIds = await seedLedger(demo);
  await seedTake(demo, itemIds, 'Depot store');
  const record_id = await seedTake(demo, itemIds, 'IT store');
  await demo.api.controller.pushChanges([
    { table: 'stock_takes', op: 'update', record_id, base_version: 1, payload: { status: 'submitted' } },
  ]);
}
