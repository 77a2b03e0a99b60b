import { sortDepthFirst } from '@/utils/sort-depth-first';

function sortIds(parentIds: Record<string, string | null>): string[] {
  const items = Object.entries(parentIds).map(([id, parent_id]) => ({ id, parent_id }));
  return sortDepthFirst(items).map(({ id }) => id);
}

it('lists each item before its descendants', () => {
  expect(sortIds({ room: 'hall', hall: null, yard: null })).toEqual(['hall', 'room', 'yard']);
});

it('treats an item whose parent is absent as a root', () => {
  expect(sortIds({ room: 'hall', hall: 'absent', yard: null })).toEqual(['hall', 'room', 'yard']);
});

it('lists the items of a cycle once, after the others', () => {
  expect(sortIds({ room: 'hall', hall: 'room', yard: null })).toEqual(['yard', 'room', 'hall']);
});
