import { resolvePermission } from './resolve-permission';

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

it.each([
  ['granted', GRANTED],
  ['blocked', BLOCKED],
])('does not prompt for a permission that is %s', async (_status, current) => {
  const requestPermission = jest.fn();

  await resolvePermission(async () => current, requestPermission);

  expect(requestPermission).not.toHaveBeenCalled();
});

it.each([
  ['granted', GRANTED],
  ['denied', DENIED],
  ['blocked', BLOCKED],
])('reports %s from the answer to the prompt', async (expectedStatus, answer) => {
  expect(
    await resolvePermission(
      async () => DENIED,
      async () => answer,
    ),
  ).toBe(expectedStatus);
});
