import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecountSheet } from '@/components/stock/RecountSheet';
import { TakeBanners } from '@/components/stock/TakeBanners';
import { TakeDecisionButtons } from '@/components/stock/TakeDecisionButtons';
import { TakeHeading } from '@/components/stock/TakeHeading';
import { TakeLineList } from '@/components/stock/TakeLineList';
import { TakeExportButton } from '@/components/transfer/TakeExportButton';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import type { TakeLine, TakeLineGroup, TakeSummary } from '@/db/stock/stock-takes';
import { useTakeDecision } from '@/hooks/stock/useTakeDecision';
import { useTakeEnding } from '@/hooks/stock/useTakeEnding';
import { useTakeRefusals } from '@/hooks/stock/useTakes';
import { usePermission } from '@/hooks/useProfile';

/** A take's variances, with Submit while it is open and a supervisor's decision once it is submitted. */
export function TakeReview({ take }: { readonly take: TakeSummary }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { submitTake, cancelTake, isSaving } = useTakeEnding(take.id);
  const canSubmit = usePermission('manageStock') && take.status === 'open';
  const canDecide = usePermission('approveTakes') && take.status === 'submitted';
  const decision = useTakeDecision(take.id);
  const { lateCounts, isDuplicate } = useTakeRefusals(take.id);
  const [chosenGroup, setChosenGroup] = useState<TakeLineGroup | null>(null);
  const [recountLine, setRecountLine] = useState<TakeLine | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openLine(line: TakeLine): void {
    if (canSubmit) setRecountLine(line);
    else router.push(`/stock-item/${line.item_id}`);
  }

  function renderFooter(): ReactNode {
    if (canDecide)
      return <TakeDecisionButtons key={take.submitted_at} takeId={take.id} decision={decision} />;
    if (!canSubmit) return null;
    const isBlocked = take.counted_count === 0 || lateCounts.length > 0 || isDuplicate;
    return (
      <Button label={t('review.submit')} isDisabled={isBlocked} isLoading={isSaving} onPress={submitTake} />
    );
  }

  function getNotice(): string | null {
    if (canSubmit && take.counted_count === 0) return t('review.nothingCounted');
    if (canSubmit && take.uncounted_count > 0)
      return t('review.uncountedNotice', { count: take.uncounted_count });
    if (canDecide && take.variance_count > 0)
      return t('review.approvalNotice', { count: take.variance_count });
    return take.status === 'submitted' && !canDecide ? t('review.readOnlyNotice') : null;
  }

  const groups: TakeLineGroup[] =
    take.uncounted_count > 0 ? ['variances', 'matches', 'uncounted'] : ['variances', 'matches'];
  const defaultGroup = take.variance_count > 0 ? 'variances' : 'matches';
  const notice = getNotice();
  const recountNames = decision.recountItems.map(({ name }) => name).join(', ');
  return (
    <StackScreen
      title={t(canSubmit ? 'review.title' : 'takes.single')}
      actions={
        <>
          <TakeExportButton take={take} />
          {canSubmit && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </>
      }
      footer={renderFooter()}
    >
      <TakeLineList
        take={take}
        groups={groups}
        group={groups.find((group) => group === chosenGroup) ?? defaultGroup}
        onGroupChange={setChosenGroup}
        onLinePress={openLine}
      >
        <Card>
          <TakeHeading take={take} />
        </Card>
        <TakeBanners take={take} />
        {recountNames === '' ? (
          notice !== null && <Banner tone="brand" message={notice} />
        ) : (
          <Banner
            tone="danger"
            title={t('review.recountTitle')}
            message={t('review.recountMessage', { names: recountNames })}
          />
        )}
      </TakeLineList>
      {recountLine !== null && (
        <RecountSheet
          key={recountLine.item_id}
          takeId={take.id}
          line={recountLine}
          onClosed={() => setRecountLine(null)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('takes.single')}
        actions={[
          {
            label: t('review.cancel'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: cancelTake,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </StackScreen>
  );
}
