import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNamesakes } from '@/hooks/admin/useNamesakes';

type ExistingPersonHintProps = {
  readonly name: string;
  readonly selectedId: string | null;
  readonly onChange: (personId: string | null) => void;
};

/** Offers the people named `name` who have no account, so that an invitation makes no duplicate. */
export function ExistingPersonHint({
  name,
  selectedId,
  onChange,
}: ExistingPersonHintProps): ReactElement | null {
  const { t } = useTranslation('admin');
  const matches = useNamesakes('user_profiles', { id: null, name }).filter(({ email }) => email === null);

  if (matches.length === 0) return null;
  return (
    <ListGroup>
      {matches.map(({ id, display_name, staff_number }) => (
        <SwitchRow
          key={id}
          icon="person-outline"
          label={t('invite.samePerson', { name: [display_name, staff_number].filter(Boolean).join(' · ') })}
          description={t('invite.samePersonHint')}
          isOn={id === selectedId}
          onChange={(isOn) => onChange(isOn ? id : null)}
        />
      ))}
    </ListGroup>
  );
}
