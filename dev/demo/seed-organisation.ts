import type { FormField, Location } from '@/domain/rows';

import type { ApiSession } from './api-session';

export const DEMO_POSITION = { lat: -26.2041, lng: 28.0473 };

/** Name, kind and parent. A parent comes before its children. */
const LOCATIONS = [
  ['Civic centre', 'site', null],
  ['Floor 1', 'building', 'Civic centre'],
  ['Floor 2', 'building', 'Civic centre'],
  ['Reception', 'room', 'Floor 1'],
  ['Council hall', 'room', 'Floor 1'],
  ['Finance office', 'room', 'Floor 1'],
  ['IT store', 'store', 'Floor 1'],
  ['Room 12', 'room', 'Floor 2'],
  ['Room 14', 'room', 'Floor 2'],
  ['Planning office', 'room', 'Floor 2'],
  ['Works depot', 'site', null],
  ['Depot yard', 'room', 'Works depot'],
  ['Workshop', 'room', 'Works depot'],
  ['Depot store', 'store', 'Works depot'],
  ['Pump house', 'building', 'Works depot'],
  ['Riverside library', 'site', null],
  ['Reading room', 'room', 'Riverside library'],
  ['Children’s library', 'room', 'Riverside library'],
] as const satisfies readonly (readonly [string, Location['kind'], string | null])[];

const PEOPLE = [
  'Priya Nair',
  'Léa Moreau',
  'Thabo Khumalo',
  'Mateo Álvarez',
  'Amina Yusuf',
  'Johan van der Merwe',
  'Mei Chen',
  'Naledi Sithole',
  'Daniel O’Connor',
  'Fatima Hassan',
  'Sipho Ndlovu',
  'Elena Petrova',
] as const;

function buildField(
  key: string,
  label: string,
  type: FormField['type'],
  values: Partial<FormField> = {},
): FormField {
  return { key, label, type, required: false, options: [], ...values };
}

const CATEGORIES = {
  Laptop: {
    icon: 'laptop-outline',
    fields: [
      buildField('warranty_ends', 'Warranty ends', 'date'),
      buildField('memory', 'Memory', 'choice', { options: ['8 GB', '16 GB', '32 GB'] }),
      buildField('encrypted', 'Disk encrypted', 'bool'),
    ],
  },
  Vehicle: {
    icon: 'car-outline',
    fields: [
      buildField('registration', 'Registration', 'text', { required: true }),
      buildField('odometer', 'Odometer (km)', 'number'),
      buildField('tow_bar', 'Tow bar', 'bool'),
    ],
  },
  Plant: { icon: 'water-outline', fields: [buildField('next_service', 'Next service', 'date')] },
  Monitor: { icon: 'desktop-outline', fields: [] },
  Tablet: { icon: 'tablet-portrait-outline', fields: [] },
  Radio: { icon: 'radio-outline', fields: [] },
  'Power tool': { icon: 'hammer-outline', fields: [] },
  'Audio-visual': { icon: 'videocam-outline', fields: [] },
  Printer: { icon: 'print-outline', fields: [] },
  Furniture: { icon: 'file-tray-stacked-outline', fields: [] },
};

export type LocationName = (typeof LOCATIONS)[number][0];
export type PersonName = (typeof PEOPLE)[number];
export type CategoryName = keyof typeof CATEGORIES;

export type DemoOrganisation = {
  locationIds: Record<LocationName, string>;
  personIds: Record<PersonName, string>;
  categoryIds: Record<CategoryName, string>;
};

export async function seedOrganisation(supervisor: ApiSession): Promise<DemoOrganisation> {
  const locationIds = {} as DemoOrganisation['locationIds'];
  for (const [name, kind, parentName] of LOCATIONS) {
    const placement = parentName ? { parent_id: locationIds[parentName] } : DEMO_POSITION;
    locationIds[name] = await supervisor.insertRow('locations', { name, kind, ...placement });
  }

  const personIds = {} as DemoOrganisation['personIds'];
  for (const [index, name] of PEOPLE.entries()) {
    personIds[name] = await supervisor.insertRow('user_profiles', {
      display_name: name,
      staff_number: `E${2041 + index * 37}`,
    });
  }

  const categoryIds = {} as DemoOrganisation['categoryIds'];
  for (const [name, { icon, fields }] of Object.entries(CATEGORIES)) {
    const form_template_id =
      fields.length > 0 ? await supervisor.insertRow('form_templates', { name, fields }) : null;
    categoryIds[name as CategoryName] = await supervisor.insertRow('categories', {
      name,
      icon,
      form_template_id,
    });
  }
  return { locationIds, personIds, categoryIds };
}
