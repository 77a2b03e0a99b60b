import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useResolveChange } from '@/hooks/sync/useResolveChange';
import { useFailureMessage } from '@/hooks/useFailureMessage';

type ChangeCodeSheetProps = {
  readonly changeId: string;
  readonly code: string;
  readonly isOpen: boolean;
  readonly onClose: () => void;
};

export function ChangeCodeSheet({ changeId, code, isOpen, onClose }: ChangeCodeSheetProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const getFailureMessage = useFailureMessage();
  const [newCode, setNewCode] = useState(code);
  const [error, setError] = useState<string | null>(null);
  const { resolve } = useResolveChange(changeId, {
    onFailure(failure) {
      setError(getFailureMessage(failure));
      return true;
    },
  });

  async function saveCode(): Promise<void> {
    if (newCode.trim() === '') return setError(t('common:form.required'));
    if (await resolve({ kind: 'change_code', code: newCode })) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('rejected.changeCode')}
      onClose={onClose}
      footer={<Button label={t('rejected.saveCode')} onPress={saveCode} />}
    >
      <TextField
        label={t('fields.code')}
        hint={t('rejected.codeHint')}
        error={error}
        isMono
        value={newCode}
        onChangeText={(text) => {
          setNewCode(text);
          setError(null);
        }}
        onSubmitEditing={saveCode}
        returnKeyType="done"
      />
    </Sheet>
  );
}
