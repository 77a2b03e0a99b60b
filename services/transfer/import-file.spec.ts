import { readImportEvents } from './import-file';

/** Delivers `text` one byte at a time, so that chunks end inside lines and inside characters. */
function createStream(text: string): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      for (const byte of new TextEncoder().encode(text)) controller.enqueue(Uint8Array.of(byte));
      controller.close();
    },
  });
}

describe('readImportEvents', () => {
  it('reports each ratio and resolves to the report', async () => {
    const onProgress = jest.fn();
    const stream = createStream('{"progress_ratio":0.5}\n{"progress_ratio":1}\n{"report":{"sheet":"Été"}}\n');

    await expect(readImportEvents(stream, onProgress)).resolves.toEqual({ sheet: 'Été' });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('throws the problem of a failed import', async () => {
    const stream = createStream('{"problem":{"status":503,"error_code":"service_unavailable"}}\n');

    await expect(readImportEvents(stream, jest.fn())).rejects.toMatchObject({ problem: { status: 503 } });
  });

  it('throws when the stream ends early', async () => {
    const stream = createStream('{"progress_ratio":0.5}\n');

    await expect(readImportEvents(stream, jest.fn())).rejects.toThrow('without a report');
  });
});
