import { matchesSearch } from './matches-search';

it('ignores case and accents', () => {
  expect(matchesSearch('Léa Moreau', 'LEA')).toBe(true);
});

it('ignores the kind of apostrophe', () => {
  expect(matchesSearch('Daniel O’Connor', "o'connor")).toBe(true);
});

it('requires every word', () => {
  expect(matchesSearch('Léa Moreau', 'lea dupont')).toBe(false);
});
