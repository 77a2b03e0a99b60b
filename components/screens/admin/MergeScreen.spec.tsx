import { screen } from '@testing-library/react-native';

import { MergeScreen } from '@/components/screens/admin/MergeScreen';
import type { ChangeInput } from '@/domain/changes/change';
import { advanceTimers, ROOM_ID, storeRegister } from '@/tests/support/asset-screens';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { renderScreen } from '@/tests/support/render-screen';

const site = buildLocationInsert('Civic centre', { kind: 'site' });
const kitchen = buildLocationInsert('Kitchen', { parent_id: site.record_id });
const buildSibling = (): ChangeInput => buildLocationInsert('KITCHEN', { parent_id: site.record_id });

async function renderKitchenMerge(otherInserts: ChangeInput[]): Promise<void> {
  await renderScreen(<MergeScreen table="locations" id={kitchen.record_id} mode="merge" />, {
    arrange: (account) => account.queueChanges({ changes: [site, kitchen, ...otherInserts] }),
  });
  await advanceTimers();
}

it('suggests the only sibling of the same name', async () => {
  await renderKitchenMerge([buildSibling()]);

  expect(await screen.findByRole('button', { name: /KITCHEN/ })).toBeOnTheScreen();
});

it('suggests nothing when two siblings have the name', async () => {
  await renderKitchenMerge([buildSibling(), buildSibling()]);

  expect(screen.getByText('Choose a location')).toBeOnTheScreen();
});

it('does not suggest a location of the same name under another parent', async () => {
  await renderKitchenMerge([buildLocationInsert('Kitchen')]);

  expect(screen.getByText('Choose a location')).toBeOnTheScreen();
});

it('counts the assets in a location’s rooms', async () => {
  await renderScreen(<MergeScreen table="locations" id={site.record_id} mode="archive" />, {
    async arrange(account) {
      await storeRegister(account);
      const move: ChangeInput = {
        type: 'locations.update',
        record_id: ROOM_ID,
        payload: { parent_id: site.record_id },
      };
      await account.queueChanges({ changes: [site, move] });
    },
  });

  expect(await screen.findByText('1 asset')).toBeOnTheScreen();
});
