import {
  buildAssetPayload,
  buildAssetUpdatePayload,
  EMPTY_ASSET_FORM,
  findAssetFormErrors,
  getNextAssetFormValues,
  listEditedFields,
  toAssetFormValues,
  type AssetFormValues,
} from '@/domain/assets/asset-form';
import type { FormField } from '@/domain/rows';
import { buildAssetRow } from '@/tests/support/build-asset-row';

function buildField(type: FormField['type'], values: Partial<FormField> = {}): FormField {
  return { key: type, label: type, type, required: false, options: [], ...values };
}

const FIELDS = [
  buildField('text', { required: true }),
  buildField('number'),
  buildField('date'),
  buildField('choice', { options: ['Oak'] }),
  buildField('bool'),
];
const BASE_VALUES = toAssetFormValues(buildAssetRow(), []);

function withCustom(custom: AssetFormValues['custom']): AssetFormValues {
  return { ...BASE_VALUES, custom };
}

describe('findAssetFormErrors', () => {
  it('requires code, description, category, location and required template fields', () => {
    const required = { kind: 'required' };
    expect(findAssetFormErrors({ ...EMPTY_ASSET_FORM, code: '  ' }, FIELDS)).toEqual({
      code: required,
      description: required,
      category_id: required,
      location_id: required,
      'custom.text': required,
    });
  });

  it.each([
    ['12 kg', { kind: 'invalidNumber' }],
    ['1,000.5', { kind: 'invalidNumber' }],
    ['12345678901234567', { kind: 'tooLong', limit: 15 }],
  ])('refuses the number %j', (number, expectedError) => {
    expect(findAssetFormErrors(withCustom({ text: 'x', number }), FIELDS)).toEqual({
      'custom.number': expectedError,
    });
  });

  it('accepts "no" for a required yes/no field', () => {
    expect(
      findAssetFormErrors(withCustom({ bool: 'false' }), [buildField('bool', { required: true })]),
    ).toEqual({});
  });

  it('does not check a required field that an edit leaves alone', () => {
    const values: AssetFormValues = { ...BASE_VALUES, condition: 'poor' };
    expect(findAssetFormErrors(values, listEditedFields(FIELDS, BASE_VALUES, values))).toEqual({});
  });
});

describe('buildAssetPayload', () => {
  it('gives each custom value its type, and reads a decimal comma', () => {
    const values = withCustom({
      text: ' x ',
      number: '1,5',
      date: '2026-04-17',
      choice: 'Oak',
      bool: 'false',
    });
    expect(buildAssetPayload(values, FIELDS).custom).toEqual({
      text: 'x',
      number: 1.5,
      date: '2026-04-17',
      choice: 'Oak',
      bool: false,
    });
  });

  it('trims the code and keeps its zeros', () => {
    expect(buildAssetPayload({ ...BASE_VALUES, code: ' 012345 ' }, []).code).toBe('012345');
  });
});

describe('buildAssetUpdatePayload', () => {
  it('holds only what changed, without the location', () => {
    const values: AssetFormValues = { ...BASE_VALUES, condition: 'poor', location_id: 'other' };
    expect(buildAssetUpdatePayload(BASE_VALUES, values, FIELDS)).toEqual({ condition: 'poor' });
  });

  it('clears an emptied value and leaves hidden ones alone', () => {
    const hiddenInputs = { choice: 'Removed option', removed_field: 'x' };
    const payload = buildAssetUpdatePayload(
      withCustom({ ...hiddenInputs, number: '3' }),
      withCustom({ ...hiddenInputs, number: '' }),
      FIELDS,
    );
    expect(payload).toEqual({ custom: { number: null } });
  });
});

it('keeps for the next asset only what identical items share', () => {
  const values = { ...withCustom({ text: 'RC 482', choice: 'Oak', bool: 'true' }), serial_number: 'PF4K' };
  expect(getNextAssetFormValues(values, FIELDS)).toEqual({
    ...BASE_VALUES,
    code: '',
    custom: { choice: 'Oak', bool: 'true' },
  });
});
