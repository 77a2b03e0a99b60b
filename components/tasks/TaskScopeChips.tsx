import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/context/AccountContext';
import { useRow } from '@/hooks/useRow';

type TaskScopeChipsProps = {
  /** Null means everyone. */
  readonly assigneeId: string | null;
  readonly onChange: (assigneeId: string | null) => void;
};

/** Whose tasks a supervisor lists: everyone's, their own, or those of a colleague chosen in the team view. */
export function TaskScopeChips({ assigneeId, onChange }: TaskScopeChipsProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { userId } = useAccount();
  const colleague = useRow('user_profiles', assigneeId === userId ? null : assigneeId).data;

  if (colleague) {
    return (
      <Chip
        label={colleague.display_name}
        accessibilityLabel={t('common:form.clearField', { label: colleague.display_name })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Chip
        role="radio"
        label={t('scope.everyone')}
        isSelected={assigneeId === null}
        onPress={() => onChange(null)}
      />
      <Chip
        role="radio"
        label={t('scope.mine')}
        isSelected={assigneeId === userId}
        onPress={() => onChange(userId)}
      />
    </>
  );
}
