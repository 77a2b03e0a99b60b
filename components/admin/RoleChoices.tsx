import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Role } from '@/domain/rows';

type RoleChoicesProps = { readonly selectedRole: Role; readonly onChange: (role: Role) => void };

const ROLES = ['officer', 'controller', 'supervisor'] as const satisfies readonly Role[];

export function RoleChoices({ selectedRole, onChange }: RoleChoicesProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <View role="radiogroup" aria-label={t('people.role')}>
      <ListGroup>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleHints.${role}`)}
            isSelected={role === selectedRole}
            trailing={
              role === selectedRole ? (
                <Icon name="checkmark-circle" size={22} tone="brand" />
              ) : (
                <Icon name="ellipse-outline" size={22} tone="secondary" />
              )
            }
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
