import { buildFileName } from './download-file';

describe('buildFileName', () => {
  it('keeps letters of any script and drops path characters', () => {
    expect(buildFileName('../Étage 2/3: 図書館', '2027-01-11', 'xlsx')).toBe(
      'Étage-2-3-図書館-2027-01-11.xlsx',
    );
  });

  it('shortens a long title', () => {
    expect(buildFileName('a'.repeat(500), '2027-01-11', 'csv')).toBe(`${'a'.repeat(60)}-2027-01-11.csv`);
  });
});
