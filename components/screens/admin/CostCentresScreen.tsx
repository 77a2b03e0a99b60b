import type { ReactElement } from 'react';

import { NamedRecordList } from '@/components/admin/NamedRecordList';
import { listManagedCostCentres } from '@/db/admin/managed-records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function CostCentresScreen(): ReactElement {
  const query = useDatabaseQuery(['managedCostCentres'], listManagedCostCentres);
  return (
    <NamedRecordList
      table="cost_centres"
      query={query}
      emptyIcons={{ icon: 'wallet', sideIcons: ['cube-outline', 'receipt-outline'] }}
      describeRecord={() => ({ icon: 'wallet-outline' })}
    />
  );
}
