import { screen } from '@testing-library/react-native';

import { RunScreen } from '@/components/screens/verification/RunScreen';
import { findRows } from '@/db/rows';
import { buildScanChange } from '@/domain/verification/build-scan-change';
import { enterText, LAPTOP, pressControl, ROOM_ID, storeRegister } from '@/tests/support/asset-screens';
import { buildRunInsert } from '@/tests/support/build-run-changes';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

/** Renders, for a supervisor, a run in which a colleague has found the laptop. */
function renderRun(): Promise<RenderedScreen> {
  const run = buildRunInsert(ROOM_ID);
  return renderScreen(<RunScreen runId={run.record_id} />, {
    role: 'supervisor',
    async arrange(account) {
      await storeRegister(account);
      await account.queueChanges({ changes: [run, buildScanChange(run.record_id, LAPTOP.id)] });
      await account.database.write(async (transaction) => {
        await transaction.execute("UPDATE verification_items SET by_user_id = 'colleague'");
        await completeAssetIndex(transaction);
      });
    },
  });
}

it('finds a scanned asset by searching from the missing ones', async () => {
  await renderRun();

  await pressControl('Search this run');
  await enterText('Search this run', 'latitude');

  expect(await screen.findByText('Dell Latitude')).toBeOnTheScreen();
});

it('asks before undoing a colleague’s scan', async () => {
  const { account } = await renderRun();
  await pressControl('Found 1', 'radio');
  await pressControl(/Dell Latitude/);

  await pressControl('Undo scan');
  await pressControl('Keep scan');

  expect(await account.database.read((reader) => findRows(reader, 'verification_items', {}))).toMatchObject([
    { result: 'found' },
  ]);
});
