import type { Movement } from '@/domain/rows';
import type { Position } from '@/services/services';

/** Spread it into the payload of a movement, a registration or a scan. */
export type PositionStamp = Pick<Movement, 'lat' | 'lng' | 'accuracy_m'>;

export const NO_POSITION: PositionStamp = { lat: null, lng: null, accuracy_m: null };

export const FIX_TIMEOUT_MS = 10_000;
export const MAX_FIX_AGE_MS = 120_000;
const MAX_ACCURACY_METRES = 100;

export function toPositionStamp(position: Position | null): PositionStamp {
  if (position === null) return NO_POSITION;
  return { lat: position.lat, lng: position.lng, accuracy_m: position.accuracyMetres };
}

export function isLowAccuracy(accuracyMetres: number | null): boolean {
  return accuracyMetres !== null && accuracyMetres > MAX_ACCURACY_METRES;
}
