import { create } from 'zustand';

import { findRows } from '@/db/rows';
import type { VerificationRun } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** By run id. It is not stored: after a restart, the user may be somewhere else. */
const useRoomIdStore = create<Partial<Record<string, string>>>(() => ({}));

export type CurrentRoom = { roomId: string | null; changeRoom(roomId: string): void };

/** The room in which the user is scanning. A run of a single room starts in that room. */
export function useCurrentRoom(run: VerificationRun): CurrentRoom {
  const chosenRoomId = useRoomIdStore((roomIds) => roomIds[run.id]);
  const { data: hasRooms } = useDatabaseQuery(
    ['hasChildLocations', run.location_id],
    async (reader) => (await findRows(reader, 'locations', { parent_id: run.location_id })).length > 0,
  );
  return {
    roomId: chosenRoomId ?? (hasRooms === false ? run.location_id : null),
    changeRoom: (roomId) => useRoomIdStore.setState({ [run.id]: roomId }),
  };
}
