import { readBytes } from './read-bytes';

function buildResponse(endStream: (controller: ReadableStreamDefaultController) => void): Response {
  const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];
  const body = new ReadableStream({
    pull: (controller) => (chunks.length > 0 ? controller.enqueue(chunks.shift()) : endStream(controller)),
  });
  return new Response(body);
}

it('joins the chunks in order', async () => {
  expect(await readBytes(buildResponse((controller) => controller.close()))).toEqual(Uint8Array.of(1, 2, 3));
});

it('rejects when the connection is lost after the first chunks', async () => {
  const response = buildResponse((controller) => controller.error(new Error('Connection reset')));

  await expect(readBytes(response)).rejects.toThrow('Connection reset');
});
