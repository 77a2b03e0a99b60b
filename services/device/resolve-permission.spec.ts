import { resolvePermission } from './resolve-permission';

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

it('does not request a permission that is granted', async () => {
  const requestPermission = jest.fn();

  await resolvePermission(async () => GRANTED, requestPermission);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('requests a blocked permission once per launch', async () => {
  const requestPermission = jest.fn(async () => BLOCKED);

  await resolvePermission(async () => BLOCKED, requestPermission);
  await resolvePermission(async () => BLOCKED, requestPermission);

  expect(requestPermission).toHaveBeenCalledTimes(1);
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
