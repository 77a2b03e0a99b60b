import { parseServerUrl } from '@/utils/parse-server-url';

it.each([
  ['assets.example.org', 'https://assets.example.org'],
  [' HTTPS://Assets.Example.org:443/ ', 'https://assets.example.org'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['example.org/tagstead/', 'https://example.org/tagstead'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

it.each([
  '',
  'not an address',
  'ftp://example.org',
  'sam@example.org',
  'example.org:70000',
  'example.org?x=1',
])('refuses "%s"', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});
