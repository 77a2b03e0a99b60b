import type { ReactElement } from 'react';

import { PersonDetails } from '@/components/admin/PersonDetails';
import { QueryState } from '@/components/ui/QueryState';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRow } from '@/hooks/useRow';

type ManagedPersonScreenProps = Pick<ScreenHeaderProps, 'navigation'> & { readonly id: string };

/** Shows the surviving profile of a person who was merged. */
export function ManagedPersonScreen({ id, navigation }: ManagedPersonScreenProps): ReactElement {
  const mergedIntoId = useRow('user_profiles', id).data?.merged_into_id;
  const query = useRow('user_profiles', mergedIntoId ?? id);
  return (
    <StackScreen navigation={navigation}>
      <QueryState query={query}>{(profile) => <PersonDetails profile={profile} />}</QueryState>
    </StackScreen>
  );
}
