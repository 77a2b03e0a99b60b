import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/context/AccountContext';
import { mergeDuplicateTake, requeueLateCounts } from '@/db/stock/refused-counts';
import type { StockTake } from '@/domain/rows';
import { useTakeRefusals } from '@/hooks/stock/useTakes';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useToast } from '@/hooks/useToast';

/** Why a take was reopened, and what the server refused of this device's work on it. */
export function TakeBanners({ take }: { readonly take: StockTake }): ReactElement {
  const { t } = useTranslation('stock');
  const { database, sync } = useAccount();
  const profile = useProfile();
  const { showSuccess } = useToast();
  const { lateCounts, isDuplicate } = useTakeRefusals(take.id);
  const count = lateCounts.length;

  const countResend = useAction(async () => {
    await database.write((transaction) => requeueLateCounts(transaction, take.id));
    sync.requestSync();
  });
  const takeMerge = useAction(async () => {
    const takeId = await database.write((transaction) => mergeDuplicateTake(transaction, profile, take));
    sync.requestSync();
    if (takeId === take.id) return showSuccess(t('refused.resent'));
    showSuccess(t('refused.merged'));
    // The count screen of the duplicate may lie below its review.
    router.dismissTo('/stock-takes');
    router.push(`/take/${takeId}`);
  });

  return (
    <>
      {take.rejection_reason !== null && (
        <Banner tone="warning" title={t('refused.reopenedTitle')} message={take.rejection_reason} />
      )}
      {isDuplicate && (
        <Banner
          tone="danger"
          message={t('refused.duplicate')}
          action={{ label: t('refused.merge'), onPress: takeMerge.run }}
        />
      )}
      {count > 0 &&
        (take.status === 'open' ? (
          <Banner
            tone="danger"
            message={t('refused.sendable', { count })}
            action={{ label: t('refused.send'), onPress: countResend.run }}
          />
        ) : (
          <Banner
            tone="danger"
            title={t('refused.lateTitle', { count })}
            message={t(take.status === 'submitted' ? 'refused.lateMessage' : 'refused.endedMessage')}
          />
        ))}
    </>
  );
}
