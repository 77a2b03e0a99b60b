import { buildLocationTree } from '@/domain/admin/build-location-tree';

function buildLocation(id: string, parent_id: string | null, asset_count = 0) {
  return { id, name: id, parent_id, asset_count };
}

it('lists each location before its descendants', () => {
  const nodes = buildLocationTree([
    buildLocation('room', 'hall'),
    buildLocation('hall', null),
    buildLocation('yard', null),
  ]);

  expect(nodes.map(({ id, ancestors }) => [id, ancestors.length])).toEqual([
    ['hall', 0],
    ['room', 1],
    ['yard', 0],
  ]);
});

it('adds the assets of descendants to a total', () => {
  const nodes = buildLocationTree([
    buildLocation('site', null, 1),
    buildLocation('hall', 'site', 2),
    buildLocation('room', 'hall', 4),
  ]);

  expect(nodes.map(({ totalAssetCount }) => totalAssetCount)).toEqual([7, 6, 4]);
});

it('shows a location whose parent is absent as a root', () => {
  expect(buildLocationTree([buildLocation('room', 'archived')])).toMatchObject([
    { id: 'room', ancestors: [] },
  ]);
});
