import type { components } from '@/services/api/schema';

export type Role = components['schemas']['Role'];
export type Login = { displayName: string; email: string; password: string };

export const DEMO_ORGANISATION = { name: 'Riverside Council', timeZone: 'Africa/Johannesburg' };

const DEMO_PASSWORD = 'riverside-demo';

export const DEMO_LOGINS: Record<Role, Login> = {
  officer: { displayName: 'Sam Dlamini', email: 'sam@riverside.example', password: DEMO_PASSWORD },
  controller: { displayName: 'Tunde Okafor', email: 'tunde@riverside.example', password: DEMO_PASSWORD },
  supervisor: { displayName: 'Grace Mokoena', email: 'grace@riverside.example', password: DEMO_PASSWORD },
};
