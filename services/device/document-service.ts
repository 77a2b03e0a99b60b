import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '@/services/services';

export const documentService: DocumentService = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // The copy has a generated name with the original extension.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, formPart: file };
  },
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
