import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documentService } from './document-service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('returns the picked file under its original name', async () => {
  const copy = new File(Paths.cache, 'generated-name.csv');
  copy.write('code');
  const asset = { uri: copy.uri, name: 'register.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentService.pickDocument(['text/csv'])).toEqual({
    name: 'register.csv',
    byteCount: 4,
    formPart: expect.any(File),
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentService.pickDocument(['text/csv'])).toBeNull();
});

it('shares a file with its type', async () => {
  await documentService.shareFile({
    uri: 'file:///labels.pdf',
    name: 'labels.pdf',
    mimeType: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///labels.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'labels.pdf',
  });
});
