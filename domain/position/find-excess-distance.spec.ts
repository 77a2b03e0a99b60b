import { findExcessDistance } from '@/domain/position/find-excess-distance';

const NO_COORDINATES = { lat: null, lng: null };
const SITE = { lat: 0, lng: 0 };
const METRES_PER_DEGREE = 111_195;
const getPointAt = (metres: number) => ({ lat: metres / METRES_PER_DEGREE, lng: 0 });

it('accepts a position within 500 m', () => {
  expect(findExcessDistance(getPointAt(499), [SITE])).toBeNull();
});

it('reports a position beyond 500 m', () => {
  expect(findExcessDistance(getPointAt(501), [SITE])).toBeCloseTo(501, 0);
});

it('measures from the nearest ancestor that has coordinates', () => {
  expect(findExcessDistance(SITE, [NO_COORDINATES, getPointAt(2000), SITE])).toBeCloseTo(2000, 0);
});

it('measures across the antimeridian', () => {
  expect(findExcessDistance({ lat: 0, lng: 179.999 }, [{ lat: 0, lng: -179.999 }])).toBeNull();
});

it.each([
  ['the position', NO_COORDINATES, SITE],
  ['the location', SITE, NO_COORDINATES],
])('reports nothing when %s has no coordinates', (_, position, location) => {
  expect(findExcessDistance(position, [location])).toBeNull();
});
