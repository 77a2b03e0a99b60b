import { insertGroupHeaders } from '@/domain/tasks/group-tasks';

const CURRENT_TIME = '2026-03-02T08:00:00.000Z';
const END_OF_TODAY = '2026-03-02T21:59:59.999Z';

it('starts a group for overdue, today, later and undated tasks', () => {
  const overdue = { due_at: '2026-03-01T21:59:59.999Z' };
  const today = { due_at: END_OF_TODAY };
  const later = { due_at: '2026-03-03T21:59:59.999Z' };
  const undated = { due_at: null };

  const items = insertGroupHeaders([overdue, today, today, later, undated], CURRENT_TIME, END_OF_TODAY);

  expect(items).toEqual(['overdue', overdue, 'today', today, today, 'later', later, 'undated', undated]);
});
