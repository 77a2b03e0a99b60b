import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '@/services/services';

export const documentsStandIn: DocumentService = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, formPart: file } : null;
  },
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
