import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { CountFields } from '@/components/stock/CountFields';
import { ItemHeading } from '@/components/stock/ItemHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { TakeLine } from '@/db/stock/stock-takes';
import type { CountEntry, CountEntryState } from '@/hooks/stock/useCountEntry';

type CountCardProps = {
  readonly state: CountEntryState;
  readonly entry: CountEntry;
  readonly line: TakeLine;
  readonly isFocusRequested: boolean;
  readonly onSave: () => void;
  readonly onClose: () => void;
};

export function CountCard({
  state,
  entry,
  line,
  isFocusRequested,
  onSave,
  onClose,
}: CountCardProps): ReactElement {
  const { t } = useTranslation('stock');
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isFocusRequested) inputRef.current?.focus();
  }, [isFocusRequested]);

  return (
    <Card>
      <ItemHeading
        item={line}
        action={<IconButton variant="plain" icon="close" label={t('count.closeItem')} onPress={onClose} />}
      />
      <CountFields
        ref={inputRef}
        line={line}
        text={entry.quantityText}
        isSubmitted={state.isSubmitted}
        onChangeText={state.setQuantityText}
        onSubmitEditing={onSave}
      />
      <Button
        label={t(entry.isScanned ? 'count.saveAndScan' : 'count.saveAndNext')}
        isLoading={state.isSaving}
        onPress={onSave}
      />
    </Card>
  );
}
