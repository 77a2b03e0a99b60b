export default async function stopSharedServer(): Promise<void> {
  await globalThis.sharedGoServer?.stop();
}
