/**
 * Reads a binary body through its stream, which rejects when the connection is lost. On Android,
 * `response.arrayBuffer()` resolves to the part that arrived.
 */
export async function readBytes({ body }: Response): Promise<Uint8Array> {
  if (body === null) throw new Error('The response has no body');
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) chunks.push(chunk.value);

  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
