import { listTargetLocationIds } from '@/domain/checkout/draft-entries';
import type { Location } from '@/domain/rows';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useRow } from '@/hooks/useRow';

/** The location to which every asset of a check-in returns. Null when they return to different ones. */
export function useReturnLocation({ draft, eligibleEntries }: MovementEditor): Location | null {
  const [locationId = null, ...otherIds] = listTargetLocationIds(draft, eligibleEntries);
  return useRow('locations', otherIds.length === 0 ? locationId : null).data ?? null;
}
