import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAction, type ActionOptions } from '@/hooks/useAction';
import { renderScreen } from '@/tests/support/render-screen';

type ActionButtonProps = { readonly action: () => Promise<void>; readonly options: ActionOptions };

function ActionButton({ action, options }: ActionButtonProps): ReactElement {
  const { run } = useAction(action, options);
  return <Button label="Run" onPress={() => void run()} />;
}

/** Resolves to the number of calls of an action that is still running at the second press. */
async function countCallsAfterTwoPresses(options: ActionOptions): Promise<number> {
  const action = jest.fn(() => new Promise<void>(() => undefined));
  await renderScreen(<ActionButton action={action} options={options} />, { role: 'officer' });
  const button = await screen.findByRole('button', { name: 'Run' });
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  return action.mock.calls.length;
}

it('ignores a press while the action runs', async () => {
  expect(await countCallsAfterTwoPresses({})).toBe(1);
});

it('runs every press when overlap is allowed', async () => {
  expect(await countCallsAfterTwoPresses({ allowsOverlap: true })).toBe(2);
});
