import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRegion } from '@/components/ui/LiveRegion';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

type VariancePillProps = {
  readonly variance: number;
  /** For a count that is being typed: the label is "Variance −3", and screen readers announce each change. */
  readonly isLive?: boolean;
};

function getVarianceTone(variance: number): Tone {
  if (variance === 0) return 'success';
  return variance < 0 ? 'danger' : 'warning';
}

/** "Matches", or a signed number such as "+2.5". */
export function VariancePill({ variance, isLive = false }: VariancePillProps): ReactElement {
  const { t } = useTranslation('stock');
  const signedNumber = useFormat().formatSignedNumber(variance);
  const varianceLabel = isLive ? t('count.variance', { variance: signedNumber }) : signedNumber;
  const label = variance === 0 ? t('count.matches') : varianceLabel;
  const pill = <Pill tone={getVarianceTone(variance)} label={label} />;
  return isLive ? <LiveRegion message={label}>{pill}</LiveRegion> : pill;
}
