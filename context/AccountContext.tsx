import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import type { Account } from '@/services/account/open-account';
import { createQueryClient, invalidateOnWrite } from '@/services/account/query-client';

const AccountContext = createContext<Account | null>(null);

type AccountProviderProps = { readonly account: Account; readonly children: ReactNode };

/** Each account has its own query cache, so nothing of one account shows under the next. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const scope = useMemo(() => ({ account, queryClient: createQueryClient() }), [account]);
  useEffect(() => invalidateOnWrite(scope.queryClient, scope.account.database), [scope]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider key={account.key} client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) throw new Error('useAccount requires an AccountProvider');
  return account;
}
