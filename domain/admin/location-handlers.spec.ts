import type { Change } from '@/domain/changes/change';
import { applyToRows } from '@/tests/support/memory-rows';

/** `level-1` is the root, and each level is the parent of the next. */
function buildChain(depth: number): { id: string; parent_id: string | null }[] {
  return Array.from({ length: depth }, (_, index) => ({
    id: `level-${index + 1}`,
    parent_id: index > 0 ? `level-${index}` : null,
  }));
}

function applyLocationChange(
  depth: number,
  change: Pick<Change, 'type' | 'record_id' | 'payload'>,
): ReturnType<typeof applyToRows> {
  return applyToRows({ locations: buildChain(depth) }, change as Change, {
    id: 'user',
    org_id: 'org',
    role: 'supervisor',
  });
}

const buildChildInsert = (parent_id: string) =>
  ({
    type: 'locations.insert',
    record_id: 'child',
    payload: { name: 'Room', kind: 'room', parent_id },
  }) as const;

it('accepts a location at depth 10', async () => {
  const rows = await applyLocationChange(9, buildChildInsert('level-9'));

  expect(await rows.findRow('locations', 'child')).toMatchObject({ parent_id: 'level-9' });
});

it('refuses a location at depth 11', async () => {
  await expect(applyLocationChange(10, buildChildInsert('level-10'))).rejects.toMatchObject({
    errorCode: 'location_too_deep',
  });
});

it('refuses a location as its own ancestor', async () => {
  const change = {
    type: 'locations.update',
    record_id: 'level-1',
    payload: { parent_id: 'level-3' },
  } as const;

  await expect(applyLocationChange(3, change)).rejects.toMatchObject({ errorCode: 'location_cycle' });
});
