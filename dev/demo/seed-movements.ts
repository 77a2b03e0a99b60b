import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/domain/rows';

import type { NewChange } from './api-session';
import type { DemoData } from './demo-data';
import { getDemoDueTime, getDemoTime } from './demo-time';
import { DEMO_POSITION } from './seed-organisation';

export async function seedMovements({
  api,
  assets,
  getAssetId,
  personIds,
  locationIds,
}: DemoData): Promise<void> {
  function buildMovement(
    code: string,
    dayOffset: number,
    values: Omit<Schemas['MovementInsert'], 'asset_id'>,
  ): NewChange {
    return {
      table: 'movements',
      op: 'insert',
      record_id: randomUUID(),
      occurred_at: getDemoTime(dayOffset, values.kind === 'check_in' ? 16 : 8, 12),
      payload: { asset_id: getAssetId(code), ...DEMO_POSITION, accuracy_m: 8, ...values },
    };
  }
  const buildCheckOut = (
    code: string,
    dayOffset: number,
    userId: string,
    dueOffset: number | null,
    note = '',
  ): NewChange =>
    buildMovement(code, dayOffset, {
      kind: 'check_out',
      to_user_id: userId,
      due_at: dueOffset === null ? null : getDemoDueTime(dueOffset),
      note,
    });
  const radioCodes = assets
    .filter(({ description }) => description.includes('radio'))
    .map(({ code }) => code);
  const cleanUpBatchId = randomUUID();
  const noPosition = { lat: null, lng: null, accuracy_m: null };

  await api.officer.pushChanges([
    ...assets.slice(0, 120).map(({ code }) => buildMovement(code, -29, { kind: 'verify' })),
    buildCheckOut('A-0003', -12, personIds['Thabo Khumalo'], -6),
    buildMovement('A-0003', -6, { kind: 'check_in', condition: 'good', ...noPosition }),
    buildMovement('A-0004', -10, {
      kind: 'move',
      to_location_id: locationIds['Room 14'],
      note: 'For the planning hearings',
    }),
    buildCheckOut('A-0002', -9, personIds['Priya Nair'], -2, 'Standby power for the river clean-up'),
    buildCheckOut('A-0008', -5, personIds['Léa Moreau'], 1),
    buildCheckOut('A-0017', -20, api.officer.profile.id, null),
    ...radioCodes
      .slice(1, 7)
      .map((code) => buildCheckOut(code, -3, personIds['Sipho Ndlovu'], 4, 'Roads crew')),
    ...radioCodes.slice(7, 10).map((code) =>
      buildMovement(code, -7, {
        kind: 'check_out',
        batch_id: cleanUpBatchId,
        to_user_id: personIds['Priya Nair'],
        due_at: getDemoDueTime(2),
        note: 'For the clean-up volunteers',
      }),
    ),
    buildMovement('A-0012', -2, {
      kind: 'check_out',
      to_location_id: locationIds['Riverside library'],
      due_at: getDemoDueTime(12),
    }),
    buildCheckOut('A-0003', -1, api.controller.profile.id, 5, 'Deliveries to the library'),
  ]);
  await api.supervisor.pushChanges([
    {
      table: 'assets',
      op: 'update',
      record_id: getAssetId('A-0001'),
      occurred_at: getDemoTime(-15, 11, 40),
      base_version: 1,
      payload: { custom: { memory: '32 GB' } },
    },
    buildMovement('A-0120', -8, { kind: 'dispose', note: 'Beyond economic repair' }),
  ]);
}
