import type { Reader } from '@/db/database';
import type { Movement } from '@/domain/rows';

/** A name is null when the movement has no such reference, or its row has not arrived. */
export type MovementNames = {
  from_user_name: string | null;
  to_user_name: string | null;
  by_user_name: string | null;
  from_location_name: string | null;
  to_location_name: string | null;
  run_name: string | null;
};

export function findMovementNames(reader: Reader, movement: Movement): Promise<MovementNames | null> {
  return reader.selectRow(
    `SELECT (SELECT display_name FROM user_profiles WHERE id = ?) AS from_user_name,
            (SELECT display_name FROM user_profiles WHERE id = ?) AS to_user_name,
            (SELECT display_name FROM user_profiles WHERE id = ?) AS by_user_name,
            (SELECT name FROM locations WHERE id = ?) AS from_location_name,
            (SELECT name FROM locations WHERE id = ?) AS to_location_name,
            (SELECT name FROM verification_runs WHERE id = ?) AS run_name`,
    [
      movement.from_user_id,
      movement.to_user_id,
      movement.by_user_id,
      movement.from_location_id,
      movement.to_location_id,
      movement.run_id,
    ],
  );
}
