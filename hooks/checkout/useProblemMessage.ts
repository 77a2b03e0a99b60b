import { useTranslation } from 'react-i18next';

import type { AssetSummary } from '@/db/assets/asset-summaries';
import type { ItemProblem } from '@/domain/checkout/draft-entries';

/** Returns a function that says why an asset is not eligible, such as "Already with Léa Moreau". */
export function useProblemMessage(): (problem: ItemProblem, asset: AssetSummary) => string {
  const { t } = useTranslation('checkout');
  return (problem, asset) => {
    const name = asset.holder_name ?? asset.location_name ?? '…';
    const context = asset.holder_user_id === null ? undefined : 'person';
    return t(`problems.${problem}`, { name, context });
  };
}
