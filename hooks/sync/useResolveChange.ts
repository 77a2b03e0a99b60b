import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { listDiscardedDependants, type Resolution } from '@/db/sync/resolve-changes';
import { useAction, type Action, type ActionOptions } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

type ChangeResolver = {
  resolve: Action<[Resolution]>['run'];
  /** Asks first, and names how many later changes go with it. */
  confirmAndDiscard(): Promise<boolean>;
};

export function useResolveChange(changeId: string, options?: ActionOptions): ChangeResolver {
  const { t } = useTranslation(['sync', 'common']);
  const account = useAccount();
  const { showSuccess } = useToast();

  async function resolve(resolution: Resolution): Promise<void> {
    await account.resolveChange(changeId, resolution);
    showSuccess(t(`resolved.${resolution.kind}`));
  }

  async function confirmAndDiscard(): Promise<void> {
    const dependants = await account.database.read((reader) => listDiscardedDependants(reader, changeId));
    const isConfirmed = await requestConfirmation({
      title: t('rejected.discardTitle'),
      message:
        dependants.length === 0
          ? t('rejected.discardMessage')
          : t('rejected.discardWithDependants', { count: dependants.length }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await resolve({ kind: 'discard' });
  }

  return { resolve: useAction(resolve, options).run, confirmAndDiscard: useAction(confirmAndDiscard).run };
}
