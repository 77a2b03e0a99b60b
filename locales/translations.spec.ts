import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';

type Messages = { [key: string]: string | Messages };

function flattenMessages(messages: Messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to the sorted names of its placeholders. The `_one` form may leave `count` out. */
function getPlaceholdersByKey(messages: Messages): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => {
      const names = new Set(Array.from(text.matchAll(/{{\s*(\w+)/g), (match) => String(match[1])));
      if (key.endsWith('_one')) names.delete('count');
      return [key, [...names].sort()];
    }),
  );
}

describe.each(Object.entries({ fr, es }))('%s', (_, messages) => {
  it('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  });
});

describe.each(Object.entries({ en, fr, es }))('%s', (_, messages) => {
  it('has no empty message', () => {
    expect(flattenMessages(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has an _other form for each _one form', () => {
    const keys = flattenMessages(messages).map(([key]) => key);
    const otherKeys = keys.filter((key) => key.endsWith('_one')).map((key) => key.replace(/_one$/, '_other'));

    expect(keys).toEqual(expect.arrayContaining(otherKeys));
  });
});

it('uses non-breaking spaces around French punctuation', () => {
  expect(flattenMessages(fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});
