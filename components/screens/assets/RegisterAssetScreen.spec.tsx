import { act, screen } from '@testing-library/react-native';

import { REGISTER_DRAFT_KEY } from '@/components/assets/RegisterAssetForm';
import { RegisterAssetScreen } from '@/components/screens/assets/RegisterAssetScreen';
import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { EMPTY_ASSET_FORM } from '@/domain/assets/asset-form';
import type { FormField } from '@/domain/rows';
import { i18n } from '@/locales/i18n';
import {
  advanceTimers,
  CATEGORY_ID,
  enterText,
  LAPTOP,
  listQueuedChanges,
  pressControl,
  ROOM_ID,
  storeRegister,
} from '@/tests/support/asset-screens';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

const WEIGHT: FormField = { key: 'weight', label: 'Weight', type: 'number', required: true, options: [] };

function renderDuplicate(fields: FormField[] = []): Promise<RenderedScreen> {
  return renderScreen(<RegisterAssetScreen duplicateOf={LAPTOP.id} />, {
    arrange: (account) => storeRegister(account, fields),
  });
}

function renderWithDraft(code?: string): Promise<RenderedScreen> {
  const draft = {
    ...EMPTY_ASSET_FORM,
    code: 'D-1',
    description: 'Desk',
    category_id: CATEGORY_ID,
    location_id: ROOM_ID,
  };
  return renderScreen(<RegisterAssetScreen code={code} />, {
    async arrange(account) {
      await storeRegister(account);
      await account.database.write((transaction) =>
        saveLocalValue(transaction, 'drafts', REGISTER_DRAFT_KEY, draft),
      );
    },
  });
}

afterEach(() => act(() => i18n.changeLanguage('en')));

it('names the owner of a code as it is typed', async () => {
  await renderDuplicate();
  await enterText('Code', ' a-0001 ');
  expect(await screen.findByText('Code already in use by asset Dell Latitude')).toBeOnTheScreen();
});

it('warns about a repeated serial number and still saves', async () => {
  const { account } = await renderDuplicate();
  await enterText('Code', 'A-0002');
  await enterText('Serial number', 'pf4k29xa');
  expect(await screen.findByText('Dell Latitude (A-0001) has the same serial number')).toBeOnTheScreen();

  await pressControl('Save');
  expect(await listQueuedChanges(account)).toHaveLength(1);
});

it('saves only once a required field is filled in', async () => {
  const { account } = await renderDuplicate([WEIGHT]);
  await pressControl('Generate code');
  await pressControl('Save');
  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(await listQueuedChanges(account)).toEqual([]);

  await enterText('Weight', '2');
  await pressControl('Save');
  expect(await listQueuedChanges(account)).toHaveLength(1);
});

it('saves 1,5 as 1.5 in French', async () => {
  await i18n.changeLanguage('fr');
  const { account } = await renderDuplicate([WEIGHT]);
  await enterText('Code', 'A-0002');
  await enterText('Weight', '1,5');
  await pressControl('Enregistrer');
  expect(await listQueuedChanges(account)).toMatchObject([{ payload: { custom: { weight: 1.5 } } }]);
});

it('keeps scanning when the camera still sees the label that was just saved', async () => {
  await renderDuplicate();
  await enterText('Code', 'A-0002');
  await pressControl('Save and add next');
  await screen.findByTestId('barcode-camera');

  await scanCode('A-0002');
  await advanceTimers();
  await scanCode('A-0003');

  expect(await screen.findByDisplayValue('A-0003')).toBeOnTheScreen();
});

it.each([
  ['another form of a registered label', 'https://assets.example/t/A-0001', /already in use/],
  ['the label of a room', `tagstead:location:${ROOM_ID}`, 'This is a room’s label'],
])('does not take %s as the code', async (_name, label, expectedMessage) => {
  await renderDuplicate();
  await pressControl('Scan the label');
  await screen.findByTestId('barcode-camera');

  await scanCode(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(label, { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['the code of another asset', 'a-0001', /already in use/],
  ['the label of a room', `tagstead:location:${ROOM_ID}`, 'This is a room’s label'],
  ['a code of 129 characters', 'X'.repeat(129), /longer than 128 characters/],
])('does not take %s as an alternate code', async (_name, label, expectedMessage) => {
  await renderDuplicate();
  await pressControl('Add another code');
  await screen.findByTestId('barcode-camera');

  await scanCode(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(label, { includeHiddenElements: true })).toBeNull();
});

it('generates a code from the scanner for an asset without a label', async () => {
  await renderDuplicate();
  await pressControl('Scan the label');

  await pressControl('No label? Generate a code');

  expect(await screen.findByDisplayValue(/^\w{5}-\w{5}$/)).toBeOnTheScreen();
  expect(screen.queryByTestId('barcode-camera')).toBeNull();
});

it('keeps the torch on for the next asset', async () => {
  await renderDuplicate();
  await pressControl('Scan the label');
  await pressControl('Turn torch on');
  await scanCode('A-0002');
  await advanceTimers();

  await pressControl('Save and add next');

  expect(await screen.findByRole('button', { name: 'Turn torch off' })).toBeOnTheScreen();
});

it('asks before a scanned code replaces an unfinished asset', async () => {
  await renderWithDraft('Z-999');
  await pressControl('Discard it and start a new one');
  expect(await screen.findByDisplayValue('Z-999')).toBeOnTheScreen();
});

it('continues with the scanned code after the unfinished asset is saved', async () => {
  await renderWithDraft('Z-999');
  await pressControl('Finish it first');

  await pressControl('Save');

  expect(await screen.findByDisplayValue('Z-999')).toBeOnTheScreen();
});

it('deletes the draft when the user closes the form and confirms', async () => {
  const { account } = await renderWithDraft();
  await pressControl('Close');
  await pressControl('Discard');
  expect(
    await account.database.read((reader) => findLocalValue(reader, 'drafts', REGISTER_DRAFT_KEY)),
  ).toBeNull();
});
