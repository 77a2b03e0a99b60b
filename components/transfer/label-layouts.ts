import type { Schemas } from '@/domain/rows';

export type LabelLayout = Schemas['LabelLayout'];

type LayoutDetails = { paper: 'a4' | 'letter'; columnCount: number; rowCount: number; product: string };

export const LABEL_LAYOUTS: Record<LabelLayout, LayoutDetails> = {
  a4_21: { paper: 'a4', columnCount: 3, rowCount: 7, product: 'Avery L7160' },
  a4_14: { paper: 'a4', columnCount: 2, rowCount: 7, product: 'Avery L7163' },
  a4_65: { paper: 'a4', columnCount: 5, rowCount: 13, product: 'Avery L7651' },
  letter_30: { paper: 'letter', columnCount: 3, rowCount: 10, product: 'Avery 5160' },
  letter_10: { paper: 'letter', columnCount: 2, rowCount: 5, product: 'Avery 5163' },
};

export const LABEL_LAYOUT_IDS = Object.keys(LABEL_LAYOUTS) as LabelLayout[];

export function countLabels(layout: LabelLayout): number {
  return LABEL_LAYOUTS[layout].columnCount * LABEL_LAYOUTS[layout].rowCount;
}
