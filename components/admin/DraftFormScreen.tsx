import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import type { DraftForm } from '@/hooks/useDraftForm';

type DraftFormScreenProps = {
  readonly title: string;
  readonly form: Omit<DraftForm<object, object>, 'setValues'>;
  /** A failure that belongs to no field. */
  readonly failureMessage?: string;
  /** Defaults to "Save". */
  readonly submitLabel?: string;
  readonly needsConnection?: boolean;
  readonly children: ReactNode;
};

/** A `FormScreen` with one button, which submits `form`. */
export function DraftFormScreen({
  title,
  form,
  failureMessage,
  submitLabel,
  needsConnection = false,
  children,
}: DraftFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const SubmitButton = needsConnection ? OnlineButton : Button;
  const footer = (
    <>
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <SubmitButton
        label={submitLabel ?? t('actions.save')}
        isLoading={form.isSubmitting}
        onPress={() => form.submit()}
      />
    </>
  );

  return (
    <FormScreen title={title} submitCount={form.submitCount} footer={footer} onBack={form.close}>
      {children}
    </FormScreen>
  );
}
