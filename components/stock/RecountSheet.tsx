import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountFields } from '@/components/stock/CountFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import type { TakeLine } from '@/db/stock/stock-takes';
import { useCountSaver } from '@/hooks/stock/useCountSaver';

type RecountSheetProps = {
  readonly takeId: string;
  readonly line: TakeLine;
  readonly onClosed: () => void;
};

/** Counts `line` without leaving the review of an open take. It opens when it mounts. */
export function RecountSheet({ takeId, line, onClosed }: RecountSheetProps): ReactElement {
  const { t } = useTranslation('stock');
  const { saveCount, isSaving } = useCountSaver(takeId);
  const [isOpen, setIsOpen] = useState(true);
  const [quantityText, setQuantityText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitCount(): Promise<void> {
    setIsSubmitted(true);
    if (await saveCount(line, quantityText)) setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={line.name}
      subtitle={`${line.code} · ${line.unit}`}
      footer={<Button label={t('count.save')} isLoading={isSaving} onPress={submitCount} />}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
    >
      <Card>
        <CountFields
          line={line}
          text={quantityText}
          isSubmitted={isSubmitted}
          onChangeText={setQuantityText}
          onSubmitEditing={submitCount}
        />
      </Card>
    </Sheet>
  );
}
