import { randomUUID } from 'node:crypto';

import type { Condition, Schemas } from '@/domain/rows';

import type { ApiSession, NewChange } from './api-session';
import { getDemoTime } from './demo-time';
import {
  DEMO_POSITION,
  type CategoryName,
  type DemoOrganisation,
  type LocationName,
} from './seed-organisation';
import { uploadDemoPhoto, type PictureName } from './upload-demo-photo';

type Model = readonly [
  description: string,
  category: CategoryName,
  picture: PictureName | null,
  count: number,
  rooms: readonly LocationName[],
];

const OFFICES = ['Room 12', 'Room 14', 'Planning office', 'Finance office', 'Reception'] as const;

/** Codes run through the models in turn, so the first page of the register is varied: A-0001 is the first model's. */
const MODELS: readonly Model[] = [
  ['Dell Latitude 5440 laptop', 'Laptop', 'laptop', 30, OFFICES],
  ['Honda EU22i generator', 'Plant', 'generator', 4, ['Depot store']],
  ['Toyota Hilux 2.4 pickup', 'Vehicle', 'pickup', 6, ['Depot yard']],
  ['Epson EB-L260F projector', 'Audio-visual', 'projector', 5, ['Council hall', 'Reading room']],
  ['Hilti TE 60 rotary hammer', 'Power tool', 'drill', 6, ['Depot store', 'Workshop']],
  ['Ricoh IM C3010 printer', 'Printer', 'printer', 6, ['Reception', 'Finance office', 'Planning office']],
  ['Grundfos CR 10 pump', 'Plant', 'pump', 4, ['Pump house']],
  ['Galaxy Tab Active5', 'Tablet', 'tablet', 14, ['IT store']],
  ['Motorola R7 radio', 'Radio', 'radio', 36, ['Depot store']],
  ['Dell P2723 monitor', 'Monitor', 'monitor', 40, OFFICES],
  ['Steelcase Series 1 chair', 'Furniture', 'chair', 64, [...OFFICES, 'Council hall', 'Reading room']],
  ['Husqvarna LC 353 mower', 'Plant', 'mower', 5, ['Workshop']],
  ['Oak office desk', 'Furniture', 'desk', 34, OFFICES],
  ['Lenovo ThinkPad T14', 'Laptop', null, 16, ['IT store', 'Reading room']],
  ['Shure MXA710 microphone', 'Audio-visual', null, 8, ['Council hall']],
  ['Étagère bookcase, 5 shelves', 'Furniture', null, 22, ['Reading room', 'Children’s library']],
];

const CONDITIONS: readonly Condition[] = [
  'good',
  'good',
  'fair',
  'good',
  'new',
  'good',
  'good',
  'fair',
  'good',
  'poor',
  'good',
];
/** The first assets of the register have a photo; the rest show their category's icon. */
const PHOTOGRAPHED_COUNT = 64;

function buildCustomValues(category: CategoryName, index: number): Schemas['CustomValues'] {
  if (category === 'Laptop')
    return { warranty_ends: getDemoTime(300 + index).slice(0, 10), memory: '16 GB', encrypted: true };
  if (category === 'Vehicle')
    return { registration: `RC 482 ${117 + index}`, odometer: 46_000 + index * 1105, tow_bar: true };
  return category === 'Plant' ? { next_service: getDemoTime(40 + index).slice(0, 10) } : {};
}

export type DemoAsset = { id: string; code: string; description: string };

/** Registers 300 assets, coded A-0001 onwards, and resolves to them in code order. */
export async function seedRegister(
  officer: ApiSession,
  { categoryIds, locationIds }: DemoOrganisation,
): Promise<DemoAsset[]> {
  const units = MODELS.flatMap((model) =>
    Array.from({ length: model[3] }, (_, unitIndex) => ({ model, unitIndex })),
  );
  const registrations = units
    .sort((a, b) => a.unitIndex - b.unitIndex)
    .map(({ model: [description, category, picture, , rooms], unitIndex }, index) => ({
      id: randomUUID(),
      picture: index < PHOTOGRAPHED_COUNT ? picture : null,
      occurredAt: getDemoTime(-420 + index, 8 + (index % 8), (index * 7) % 60),
      payload: {
        code: `A-${String(index + 1).padStart(4, '0')}`,
        description,
        serial_number:
          category === 'Furniture' ? null : (48_271_903_611 + index * 7_919_333).toString(36).toUpperCase(),
        category_id: categoryIds[category],
        location_id: locationIds[rooms[unitIndex % rooms.length] as LocationName],
        condition: CONDITIONS[index % CONDITIONS.length],
        custom: buildCustomValues(category, index),
        movement_id: randomUUID(),
        ...DEMO_POSITION,
        accuracy_m: 4 + (index % 9),
      },
    }));

  await officer.pushChanges(
    registrations.map(({ id, occurredAt, payload }): NewChange => ({
      table: 'assets',
      op: 'insert',
      record_id: id,
      occurred_at: occurredAt,
      payload,
    })),
  );
  await Promise.all(
    registrations.map(async ({ id, picture, occurredAt }, index) => {
      if (picture === null) return;
      await uploadDemoPhoto(officer, picture, { parent_type: 'asset', parent_id: id, taken_at: occurredAt });
      if (index < 8)
        await uploadDemoPhoto(officer, 'label', {
          parent_type: 'asset',
          parent_id: id,
          taken_at: getDemoTime(-60),
        });
    }),
  );
  return registrations.map(({ id, payload: { code, description } }) => ({ id, code, description }));
}
