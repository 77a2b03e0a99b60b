import { useTranslation } from 'react-i18next';

const UNIT_KEYS = ['each', 'boxes', 'packs', 'pairs', 'litres', 'metres', 'kilograms'] as const;

type Units = {
  /** The unit of a new item. */
  defaultUnit: string;
  /** In the plural, which is how an item stores them. */
  suggestedUnits: string[];
  /** Makes a suggested unit agree with `quantity`. Any other unit is free text and is returned unchanged. */
  inflectUnit(quantity: number, unit: string | null): string;
};

export function useUnits(): Units {
  const { t } = useTranslation('stock');
  const getPlural = (key: (typeof UNIT_KEYS)[number]): string => t(`units.${key}_other`);

  return {
    defaultUnit: getPlural('each'),
    suggestedUnits: UNIT_KEYS.map(getPlural),
    inflectUnit(quantity, unit) {
      const unitKey = UNIT_KEYS.find((key) => getPlural(key) === unit);
      if (unitKey === undefined) return unit ?? '';
      // Capped at 2, because French and Spanish would look for a `_many` form for whole millions.
      return t(`units.${unitKey}`, { count: Math.min(Math.abs(quantity), 2) });
    },
  };
}
