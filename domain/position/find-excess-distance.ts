import type { Location } from '@/domain/rows';

type Coordinates = { lat: number; lng: number };
type OptionalCoordinates = Pick<Location, 'lat' | 'lng'>;

const MAX_DISTANCE_METRES = 500;
const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function hasCoordinates<Point extends OptionalCoordinates>(point: Point): point is Point & Coordinates {
  return point.lat !== null && point.lng !== null;
}

/** The haversine formula. */
function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm)))
  );
}

/**
 * The metres from `position` to the first entry of `ancestry` that has coordinates, when they exceed 500. Null when
 * they do not, or when either side has no coordinates.
 */
export function findExcessDistance(
  position: OptionalCoordinates,
  ancestry: readonly OptionalCoordinates[],
): number | null {
  const target = ancestry.find(hasCoordinates);
  if (target === undefined || !hasCoordinates(position)) return null;
  const distanceMetres = getDistanceMetres(position, target);
  return distanceMetres > MAX_DISTANCE_METRES ? distanceMetres : null;
}
