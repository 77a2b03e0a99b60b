import type { Schemas } from '@/domain/rows';
import type { ImportOptions, ImportReport } from '@/domain/transfer/import-report';
import type { ApiClient } from '@/services/api/api-client';
import { ApiError } from '@/services/api/errors';
import type { PickedDocument } from '@/services/services';

/** The server's timeout for imports and exports. */
export const TRANSFER_TIMEOUT_MS = 15 * 60_000;

function buildRequest(document: PickedDocument, options: ImportOptions) {
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  body.append('file', document.formPart);
  return { method: 'POST', body, timeoutMs: TRANSFER_TIMEOUT_MS };
}

export function previewImport(
  api: ApiClient,
  document: PickedDocument,
  options: ImportOptions,
): Promise<ImportReport> {
  return api.sendRequest('/imports/preview', {
    ...buildRequest(document, options),
    readBody: (response) => response.json(),
  });
}

/** Throws when the stream ends without a report, in which case the import's outcome is unknown. */
export async function readImportEvents(
  body: ReadableStream<Uint8Array>,
  onProgress: (ratio: number) => void,
): Promise<ImportReport> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + decoder.decode(chunk.value, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const event: Schemas['ImportEvent'] = JSON.parse(line);
      if (event.problem) throw new ApiError(event.problem);
      if (event.report) return event.report;
      if (event.progress_ratio !== undefined) onProgress(event.progress_ratio);
    }
  }
  throw new Error('The event stream of the import ended without a report');
}

export function applyImport(
  api: ApiClient,
  document: PickedDocument,
  options: ImportOptions,
  onProgress: (ratio: number) => void,
): Promise<ImportReport> {
  return api.sendRequest('/imports', {
    ...buildRequest(document, options),
    readBody({ body }) {
      if (body === null) throw new Error('The response of the import has no body');
      return readImportEvents(body, onProgress);
    },
  });
}
