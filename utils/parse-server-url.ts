const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~%-]+)*)\/*$/i;
const DEFAULT_PORTS: Partial<Record<string, number>> = { http: 80, https: 443 };
const MAX_PORT = 65_535;

/**
 * Returns the canonical form of a typed server address, or null when `text` is not one. The scheme defaults to
 * https. Equivalent addresses must give one result, because the URL identifies an account's data on the device.
 */
export function parseServerUrl(text: string): string | null {
  const [, typedScheme = 'https', host, typedPort, path = ''] = SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  const scheme = typedScheme.toLowerCase();
  const port = Number(typedPort ?? DEFAULT_PORTS[scheme]);
  if (host === undefined || port === 0 || port > MAX_PORT) return null;
  return `${scheme}://${host.toLowerCase()}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}${path}`;
}

/** Omits only the https scheme, so that an unencrypted address stays recognisable. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
