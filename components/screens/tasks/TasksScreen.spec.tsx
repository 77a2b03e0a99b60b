import { screen, waitFor } from '@testing-library/react-native';

import { TasksScreen } from '@/components/screens/tasks/TasksScreen';
import { upsertRows } from '@/db/rows';
import type { Task } from '@/domain/rows';
import { enterText, pressControl } from '@/tests/support/asset-screens';
import { buildTaskRow } from '@/tests/support/build-task-changes';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

/** Renders the list of a supervisor who is the assignee of every task. */
function renderTasks(...taskValues: Partial<Task>[]): Promise<RenderedScreen> {
  return renderScreen(<TasksScreen kind="tasks" />, {
    role: 'supervisor',
    arrange({ database, userId }) {
      const tasks = taskValues.map((values) => buildTaskRow(userId, values));
      return database.write((transaction) => upsertRows(transaction, 'tasks', tasks));
    },
  });
}

it('hides the filters while there are no tasks', async () => {
  await renderTasks();

  await screen.findByText('No tasks yet');

  expect(screen.queryByRole('radio')).toBeNull();
});

it('leads from a search without matches to the status that has some', async () => {
  await renderTasks({ title: 'Oil the gate' }, { title: 'Test the generator', status: 'done' });
  await pressControl('Search');
  await enterText('Search', 'generator');

  await pressControl('Show “Done”');

  expect(await screen.findByText('Test the generator')).toBeOnTheScreen();
});

it('lists the tasks that a count of the team sheet stands for', async () => {
  await renderTasks({ title: 'Oil the gate', status: 'in_progress' });
  await pressControl('Team');

  await pressControl(/In progress: 1/);

  await waitFor(() => expect(screen.getByText('Oil the gate')).toBeOnTheScreen());
});
