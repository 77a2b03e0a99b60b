import type { DisplayName } from '@/dev/preview/preview-settings';

export type Variant = {
  displayName: DisplayName;
  colorScheme?: 'dark';
  language?: 'fr' | 'es';
  textScale?: number;
  hasLongNames?: true;
};

/** In capture order. The tablets come last, because their layout can remount a screen and reset its state. */
export const VARIANTS = {
  'phone-light': { displayName: 'phone' },
  'phone-dark': { displayName: 'phone', colorScheme: 'dark' },
  'phone-long-names': { displayName: 'phone', hasLongNames: true },
  'phone-large-text': { displayName: 'phone', textScale: 2 },
  'small-french': { displayName: 'small-phone', language: 'fr' },
  'small-spanish': { displayName: 'small-phone', language: 'es' },
  'tablet-light': { displayName: 'tablet-landscape' },
  'tablet-dark': { displayName: 'tablet-landscape', colorScheme: 'dark' },
  'tablet-portrait': { displayName: 'tablet-portrait' },
  'tablet-long-names': { displayName: 'tablet-portrait', hasLongNames: true },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;
