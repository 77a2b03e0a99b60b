import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/useFormat';

type VariancePillProps = { readonly variance: number; readonly isNamed?: boolean };

/** "Matches", "+2.5" or, with `isNamed`, "Variance −3". */
export function VariancePill({ variance, isNamed = false }: VariancePillProps): ReactElement {
  const { t } = useTranslation('stock');
  const signedNumber = useFormat().formatSignedNumber(variance);
  if (variance === 0) return <Pill tone="success" label={t('count.matches')} />;
  const label = isNamed ? t('count.variance', { variance: signedNumber }) : signedNumber;
  return <Pill tone={variance < 0 ? 'danger' : 'warning'} label={label} />;
}
