import { useState, type ReactElement } from 'react';

import { ChangeCodeSheet } from '@/components/sync/ChangeCodeSheet';
import { describeChange, formatChangeSubtitle } from '@/components/sync/describe-change';
import { RefusalHeading } from '@/components/sync/RefusalHeading';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { RecordNames } from '@/db/sync/record-names';
import type { PendingChange } from '@/domain/changes/change';
import { useDescriptionContext } from '@/hooks/sync/useDescriptionContext';
import { useResolveChange } from '@/hooks/sync/useResolveChange';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { requestConfirmation } from '@/store/feedback-store';

type RejectedCardProps = { readonly change: PendingChange; readonly names: RecordNames };

export function RejectedCard({ change, names }: RejectedCardProps): ReactElement {
  const context = useDescriptionContext(names);
  const { t } = context;
  const getFailureMessage = useFailureMessage();
  const { resolve, confirmAndDiscard } = useResolveChange(change.id);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const { problem, payload } = change;
  const duplicateCode =
    problem?.error_code === 'duplicate_code' && 'code' in payload ? payload.code : undefined;
  const existingAsset = change.type === 'assets.insert' ? problem?.existing_asset : undefined;

  async function confirmSameAsset(description: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rejected.sameAssetTitle'),
      message: t('rejected.sameAssetMessage', { description }),
      confirmLabel: t('rejected.sameAssetConfirm'),
    });
    if (isConfirmed) await resolve({ kind: 'use_existing_asset' });
  }

  return (
    <Card>
      <RefusalHeading
        title={describeChange(change, context).title}
        subtitle={formatChangeSubtitle(change, context)}
      />
      {problem && <Banner tone="danger" message={getFailureMessage(problem)} />}
      {duplicateCode !== undefined && (
        <>
          <ButtonRow>
            <Button size="medium" label={t('rejected.changeCode')} onPress={() => setIsCodeSheetOpen(true)} />
            {existingAsset && (
              <Button
                variant="secondary"
                size="medium"
                label={t('rejected.sameAsset')}
                onPress={() => confirmSameAsset(existingAsset.description)}
              />
            )}
          </ButtonRow>
          <ChangeCodeSheet
            changeId={change.id}
            code={duplicateCode}
            isOpen={isCodeSheetOpen}
            onClose={() => setIsCodeSheetOpen(false)}
          />
        </>
      )}
      <ButtonRow>
        <Button
          variant={duplicateCode === undefined ? 'primary' : 'secondary'}
          size="medium"
          label={t('common:actions.tryAgain')}
          onPress={() => resolve({ kind: 'retry' })}
        />
        <Button
          variant="secondary"
          size="medium"
          label={t('common:actions.discard')}
          onPress={confirmAndDiscard}
        />
      </ButtonRow>
    </Card>
  );
}
