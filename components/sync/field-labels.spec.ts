import { EDITABLE_FIELDS } from '@/domain/changes/editable-values';
import { en } from '@/locales/en';

it('has a label for every editable field', () => {
  const fields = Object.values(EDITABLE_FIELDS).flat();

  expect(Object.keys(en.sync.fields)).toEqual(expect.arrayContaining(fields));
});
