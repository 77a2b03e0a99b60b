import { screen } from '@testing-library/react-native';

import { PersonScreen } from '@/components/screens/checkout/PersonScreen';
import { upsertRows } from '@/db/rows';
import type { UserProfile } from '@/domain/rows';
import { buildHeldRadio, LEA, PRIYA, storeCustodyRows } from '@/tests/support/arrange-custody';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

function renderPerson(values: Partial<UserProfile>): Promise<RenderedScreen> {
  return renderScreen(<PersonScreen id={LEA.id} />, {
    async arrange(account) {
      await storeCustodyRows(account, [buildHeldRadio('R-1', LEA)]);
      await account.database.write((transaction) =>
        upsertRows(transaction, 'user_profiles', [{ ...LEA, ...values }]),
      );
    },
  });
}

it('shows what a deactivated person holds, to check in but not out', async () => {
  await renderPerson({ active: false });

  expect(await screen.findByText('Radio R-1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in all' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
});

it('opens the person into whom this one was merged', async () => {
  const { getRoute } = await renderPerson({ merged_into_id: PRIYA.id });

  expect(getRoute()).toBe(`/person/${PRIYA.id}`);
});
