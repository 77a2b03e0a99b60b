import type { Change, ChangeType } from '@/domain/changes/change';
import { findDependants } from '@/domain/changes/find-dependants';

function buildChange(id: string, type: ChangeType, record_id: string, payload: object = {}): Change {
  return { id, type, record_id, payload } as Change;
}

const listDependantIds = (...changes: Change[]): string[] =>
  findDependants(changes, 'refused').map(({ id }) => id);

it('includes a later change of the same record', () => {
  expect(
    listDependantIds(
      buildChange('refused', 'assets.update', 'asset'),
      buildChange('later', 'assets.delete', 'asset'),
    ),
  ).toEqual(['later']);
});

it('follows references through inserted records', () => {
  expect(
    listDependantIds(
      buildChange('refused', 'locations.insert', 'room'),
      buildChange('registration', 'assets.insert', 'asset', { location_id: 'room' }),
      buildChange('check-out', 'movements.insert', 'movement', { asset_id: 'asset' }),
    ),
  ).toEqual(['registration', 'check-out']);
});

it('excludes a change that refers to a record which was only edited', () => {
  expect(
    listDependantIds(
      buildChange('refused', 'tasks.update', 'task'),
      buildChange('note', 'task_notes.insert', 'note', { task_id: 'task' }),
    ),
  ).toEqual([]);
});

it('excludes an earlier change of the same record', () => {
  expect(
    listDependantIds(
      buildChange('earlier', 'assets.update', 'asset'),
      buildChange('refused', 'assets.update', 'asset'),
    ),
  ).toEqual([]);
});
