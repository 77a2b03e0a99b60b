import { useTranslation } from 'react-i18next';

import { findMovementNames, type MovementNames } from '@/db/checkout/movement-names';
import type { Movement } from '@/domain/rows';
import { usePositionLabel } from '@/hooks/position/usePositionLabel';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

/** "Checked out to Tunde Okafor", "Mon 08:12 · Sam Dlamini · GPS ±8 m" and "Due back Fri 15 Jan". */
export type MovementText = { title: string; subtitle: string; detail: string };

function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function useMovementText(movement: Movement): MovementText {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatDateTime, formatDueDate } = useFormat();
  const getPositionLabel = usePositionLabel();
  const timeZone = useTimeZone();
  const names: Partial<MovementNames> =
    useDatabaseQuery(['movementNames', movement], (reader) => findMovementNames(reader, movement)).data ?? {};
  const { kind, due_at, condition } = movement;
  const location = names.to_location_name ?? '…';
  const day = due_at && formatDueDate(due_at, timeZone);

  function getTitle(): string {
    if (kind === 'check_out') {
      const name = movement.to_user_id === null ? location : (names.to_user_name ?? '…');
      return t(movement.is_transfer ? 'history.transfer' : 'history.check_out', { name });
    }
    if (kind === 'extend') return day ? t('history.extend', { day }) : t('history.dueDateRemoved');
    if (kind === 'verify' && names.run_name) return t('history.verifyInRun', { name: names.run_name });
    return t(`history.${kind}`, { name: location });
  }

  function getOriginName(): string | null | undefined {
    if (kind === 'move') return names.from_location_name;
    return kind === 'check_in' || movement.is_transfer ? names.from_user_name : null;
  }

  const originName = getOriginName();
  return {
    title: getTitle(),
    subtitle: joinParts([formatDateTime(movement.at), names.by_user_name, getPositionLabel(movement)]),
    detail: joinParts([
      originName && t('history.from', { name: originName }),
      kind === 'check_out' && day && t('history.dueBack', { day }),
      condition && t('history.condition', { condition: t(`common:conditions.${condition}`) }),
    ]),
  };
}
