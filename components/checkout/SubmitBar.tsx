import type { ReactElement } from 'react';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Button } from '@/components/ui/Button';
import type { MovementSubmission } from '@/hooks/checkout/useMovementSubmission';

export function SubmitBar({ submission }: { readonly submission: MovementSubmission }): ReactElement {
  const { fix, label, isDisabled, isSaving, submit } = submission;
  return (
    <>
      <PositionStatus fix={fix} />
      <Button label={label} isDisabled={isDisabled} isLoading={isSaving} onPress={submit} />
    </>
  );
}
