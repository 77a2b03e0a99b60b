import { assignField } from './import-report';

describe('assignField', () => {
  it('takes the field away from the column that had it', () => {
    expect(assignField(['code', 'ignored'], 1, 'code')).toEqual(['ignored', 'code']);
  });

  it('lets several columns be custom fields', () => {
    expect(assignField(['custom', 'ignored'], 1, 'custom')).toEqual(['custom', 'custom']);
  });
});
