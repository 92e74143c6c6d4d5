import { computeDistanceKm, formatDistance } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(
    computeDistanceKm({ latitude: -33, longitude: 151 }, { latitude: -34, longitude: 151 }),
  ).toBeCloseTo(111.2, 1);
});

test('one degree of longitude at 60 degrees south is half of that', () => {
  expect(
    computeDistanceKm({ latitude: -60, longitude: 151 }, { latitude: -60, longitude: 152 }),
  ).toBeCloseTo(55.6, 1);
});

test.each([
  [0.2, "You're nearby"],
  [3.24, '3.2 km away'],
  [41.6, '42 km away'],
])('%d km reads "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
