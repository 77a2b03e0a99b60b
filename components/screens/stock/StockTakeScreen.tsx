import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TakeCounter } from '@/components/stock/TakeCounter';
import { TakeReview } from '@/components/stock/TakeReview';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { getCountDraftKey } from '@/db/stock/count-drafts';
import type { TakeSummary } from '@/db/stock/stock-takes';
import type { CountEntry } from '@/hooks/stock/useCountEntry';
import { useTake } from '@/hooks/stock/useTakes';
import { useDraft } from '@/hooks/useDraft';
import { usePermission } from '@/hooks/useProfile';

type StockTakeScreenProps = { readonly takeId: string; readonly isReview?: boolean };

function DraftedTakeCounter({ take }: { readonly take: TakeSummary }): ReactElement {
  const draft = useDraft<CountEntry>(getCountDraftKey(take.id));
  return draft.isLoaded ? <TakeCounter take={take} draft={draft} /> : <StackScreen>{null}</StackScreen>;
}

/** The count screen while the take is open and the user may count; otherwise its review. */
export function StockTakeScreen({ takeId, isReview = false }: StockTakeScreenProps): ReactElement {
  const { t } = useTranslation('stock');
  const canCount = usePermission('manageStock');
  const query = useTake(takeId);
  const take = query.data;

  if (!take) {
    return (
      <StackScreen title={t('takes.single')}>
        <QueryState query={query} notFoundTitle={t('takes.notFound')}>
          {() => null}
        </QueryState>
      </StackScreen>
    );
  }
  return take.status === 'open' && canCount && !isReview ? (
    <DraftedTakeCounter take={take} />
  ) : (
    <TakeReview take={take} />
  );
}
