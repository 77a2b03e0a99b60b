import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { StockLevel } from '@/domain/stock/stock-level';

const LEVEL_TONES: Record<StockLevel, Tone> = { in_stock: 'success', low: 'warning', out: 'danger' };

export function StockLevelPill({ level }: { readonly level: StockLevel }): ReactElement {
  const { t } = useTranslation('stock');
  return <Pill label={t(`levels.${level}`)} tone={LEVEL_TONES[level]} />;
}
