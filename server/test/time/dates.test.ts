import { expect, test } from 'vitest';
import { getAge, listWeeklyDates } from '../../src/time/dates.ts';
import { formatVenueInstant, getVenueDate, toVenueInstant } from '../../src/time/venue-time.ts';

test.each([
  ['2027-02-28', 6],
  ['2027-03-01', 7],
  ['2028-02-29', 8],
])('a child born on 2020-02-29 is, on %s, aged %i', (date, expectedAge) => {
  expect(getAge('2020-02-29', date)).toBe(expectedAge);
});

test('listWeeklyDates includes both bounds', () => {
  expect(listWeeklyDates('2027-02-02', '2027-02-16', 2)).toEqual([
    '2027-02-02',
    '2027-02-09',
    '2027-02-16',
  ]);
});

test.each([
  ['2027-03-30', '2027-03-30T05:00:00.000Z'],
  ['2027-04-06', '2027-04-06T06:00:00.000Z'],
])('16:00 in Sydney on %s is %s', (date, expectedInstant) => {
  expect(toVenueInstant(date, '16:00', 'Australia/Sydney').toISOString()).toBe(expectedInstant);
});

test("the venue's date can be ahead of UTC's", () => {
  expect(getVenueDate(new Date('2027-02-23T21:00:00Z'), 'Australia/Sydney')).toBe('2027-02-24');
});

test('formatVenueInstant writes a half-hour offset', () => {
  expect(formatVenueInstant(new Date('2027-06-01T00:00:00Z'), 'Australia/Adelaide')).toBe(
    '2027-06-01T09:30:00+09:30',
  );
});
