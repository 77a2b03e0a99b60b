import { randomUUID } from 'node:crypto';

import { generateCode } from '@/domain/assets/generate-code';

it('has two groups without letters that read like digits', () => {
  expect(generateCode(randomUUID())).toMatch(/^[0-9A-HJKMNP-TV-Z]{5}-[0-9A-HJKMNP-TV-Z]{5}$/);
});

it('takes every character from the random part of the UUID', () => {
  expect(generateCode('00000000-0000-4000-8000-000000000000')).toBe('00000-00000');
  expect(generateCode('ffffffff-ffff-4fff-bfff-ffffffffffff')).toBe('ZZZZZ-ZZZZZ');
});
