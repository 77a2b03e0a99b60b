import type { Change } from '@/domain/changes/change';
import type { Actor, ChangeHandlers, RowReader } from '@/domain/changes/change-handler';
import { insertRow, updateRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateLength, validateName, validateNewRecord } from '@/domain/changes/validation';
import { LIMITS } from '@/domain/limits';

const PREFERENCE_FIELDS = ['language', 'is_digest_enabled'];

/** Every user may change their own preferences, and such a change never conflicts. */
export function isOwnPreferenceChange({ type, record_id, payload }: Change, actor: Actor): boolean {
  return (
    type === 'user_profiles.update' &&
    record_id === actor.id &&
    Object.keys(payload).every((field) => PREFERENCE_FIELDS.includes(field))
  );
}

async function validateSupervisorRemains(
  rows: RowReader,
  { record_id, payload }: Change<'user_profiles.update'>,
): Promise<void> {
  if (payload.active !== false && (payload.role ?? 'supervisor') === 'supervisor') return;
  const supervisors = await rows.findRows('user_profiles', { role: 'supervisor', active: true });
  const accounts = supervisors.filter(({ email }) => email !== null);
  if (accounts.length === 1 && accounts[0]?.id === record_id) throw new RuleError('last_supervisor');
}

async function validateStaffNumber(
  rows: RowReader,
  profileId: string,
  staff_number: string | null | undefined,
): Promise<void> {
  validateLength('staff_number', staff_number, LIMITS.codeLength);
  if (!staff_number?.trim()) return;
  const owners = await rows.findRows('user_profiles', { staff_number });
  if (owners.some(({ id, merged_into_id }) => id !== profileId && merged_into_id === null)) {
    throw new RuleError('duplicate_staff_number', { field: 'staff_number' });
  }
}

export const ORGANISATION_HANDLERS = {
  'organisations.update': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'organisations', record_id);
      validateName('name', payload.name);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'organisations', record_id, payload),
  },

  'user_profiles.insert': {
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'user_profiles', record_id);
      validateName('display_name', payload.display_name);
      await validateStaffNumber(rows, record_id, payload.staff_number);
    },
    apply: (rows, { record_id, payload }, actor) =>
      insertRow(rows, 'user_profiles', {
        id: record_id,
        staff_number: null,
        ...payload,
        org_id: actor.org_id,
        email: null,
        role: 'officer',
        active: true,
        language: 'en',
        is_digest_enabled: true,
        merged_into_id: null,
        version: 1,
      }),
  },

  'user_profiles.update': {
    getPermission: (change, actor) =>
      isOwnPreferenceChange(change, actor) ? undefined : 'manageOrganisation',
    async validate(rows, change) {
      await requireRow(rows, 'user_profiles', change.record_id);
      validateName('display_name', change.payload.display_name);
      await validateStaffNumber(rows, change.record_id, change.payload.staff_number);
      await validateSupervisorRemains(rows, change);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'user_profiles', record_id, payload),
  },

  'cost_centres.insert': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'cost_centres', record_id);
      validateName('name', payload.name);
    },
    apply: (rows, { record_id, payload }) =>
      insertRow(rows, 'cost_centres', { id: record_id, ...payload, archived_at: null, version: 1 }),
  },

  'cost_centres.update': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'cost_centres', record_id);
      validateName('name', payload.name);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'cost_centres', record_id, payload),
  },
} satisfies ChangeHandlers;
