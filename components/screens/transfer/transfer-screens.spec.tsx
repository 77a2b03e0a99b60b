import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { ImportReport } from '@/domain/transfer/import-report';
import { ApiError, NetworkError } from '@/services/api/errors';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { buildRunInsert } from '@/tests/support/build-run-changes';
import { renderScreen } from '@/tests/support/render-screen';

import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import { LabelsScreen } from './LabelsScreen';

const NO_COUNTS = {
  created: 0,
  updated: 0,
  unchanged: 0,
  refused: 0,
  kept: 0,
  locations: 0,
  categories: 0,
  people: 0,
  custom_fields: 0,
};

const REPORT: ImportReport = {
  sheet: '',
  sheet_names: [],
  row_count: 1,
  columns: [{ header: 'Nr', sample: '00417', field: 'code' }],
  available_fields: ['code', 'ignored'],
  counts: { ...NO_COUNTS, created: 1 },
  created_examples: [],
  updated_examples: [],
  refusals: [],
};

const NOT_IMPLEMENTED = new ApiError({ status: 501, title: '', error_code: 'not_implemented' });

const pressButton = (name: string | RegExp): void => fireEvent.press(screen.getByRole('button', { name }));

/** The server gives `responses` in turn. An error among them is thrown. */
async function renderWithServer(element: ReactElement, responses: unknown[], byteCount = 100) {
  const shareFile = jest.fn(async () => undefined);
  const pickDocument = async () => ({ name: 'register.csv', byteCount, formPart: new Blob([]) });
  const { account } = await renderScreen(element, { services: { documents: { pickDocument, shareFile } } });
  jest.spyOn(account.sync, 'syncNow').mockResolvedValue();
  const sendRequest = jest.spyOn(account.api, 'sendRequest').mockImplementation(async () => {
    const response = responses.shift();
    if (response instanceof Error) throw response;
    return response;
  });
  return { sendRequest, shareFile };
}

async function openPreview(responses: unknown[]): Promise<void> {
  await renderWithServer(<ImportScreen />, responses);
  pressButton('Choose a file');
  fireEvent.press(await screen.findByRole('button', { name: 'Preview import' }));
  await screen.findByText(/Nothing has been saved yet/);
}

describe('ImportScreen', () => {
  it('explains a server that cannot import', async () => {
    await renderWithServer(<ImportScreen />, [NOT_IMPLEMENTED]);

    pressButton('Choose a file');

    expect(await screen.findByText(/This server cannot import/)).toBeTruthy();
  });

  it('refuses a file over 50 MB without sending it', async () => {
    const { sendRequest } = await renderWithServer(<ImportScreen />, [], 51 * 1024 * 1024);

    pressButton('Choose a file');

    expect(await screen.findByText(/The limit is 50 MB/)).toBeTruthy();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('asks for the column that identifies a row', async () => {
    await renderWithServer(<ImportScreen />, [{ ...REPORT, missing_field: 'code' }]);

    pressButton('Choose a file');

    expect(await screen.findByText(/No column is set to “Code”/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Preview import' })).toBeDisabled();
  });

  it('waits for the answer about an ambiguous date', async () => {
    await openPreview([{ ...REPORT, ambiguous_date: { row: 2, column: 'Due', value: '03/04/2024' } }]);

    expect(screen.getByRole('button', { name: 'Answer to continue' })).toBeDisabled();
  });

  it('offers no import when nothing would change', async () => {
    await openPreview([{ ...REPORT, counts: { ...NO_COUNTS, unchanged: 1 } }]);

    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeTruthy();
  });

  it('says that importing again is safe after a lost connection', async () => {
    await openPreview([REPORT, new NetworkError(false, null)]);

    pressButton('Import 1 row');

    expect(await screen.findByText(/nothing is added twice/)).toBeTruthy();
  });
});

describe('ExportScreen', () => {
  it('hands the register to the share sheet', async () => {
    const { shareFile } = await renderWithServer(<ExportScreen />, [new ArrayBuffer(1)]);
    pressButton(/Asset register/);

    pressButton('Export and share');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: expect.stringMatching(/^Asset-register-.*\.xlsx$/) }),
      ),
    );
  });

  it('starts with the latest run', async () => {
    const site = buildLocationInsert('Town hall');
    await renderScreen(<ExportScreen />, {
      async arrange(account) {
        await account.queueChanges({
          changes: [site, buildRunInsert(site.record_id, { name: 'Spring audit' })],
        });
        jest.setSystemTime(Date.now() + 60_000);
        await account.queueChanges({ changes: [buildRunInsert(site.record_id, { name: 'Autumn audit' })] });
      },
    });

    pressButton(/Verification results/);

    expect(await screen.findByRole('button', { name: 'Verification run: Autumn audit' })).toBeTruthy();
  });

  it('says when there is no run to export', async () => {
    await renderWithServer(<ExportScreen />, []);

    pressButton(/Verification results/);

    expect(await screen.findByText('There is no verification run to export yet.')).toBeTruthy();
  });
});

describe('LabelsScreen', () => {
  it('refuses to skip a whole sheet', async () => {
    await renderWithServer(<LabelsScreen />, []);
    pressButton(/Unused codes/);

    fireEvent.changeText(await screen.findByLabelText('Labels already used'), '21');

    expect(screen.getByText('Enter a number from 0 to 20')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });
});
