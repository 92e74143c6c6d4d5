import { formatDate, formatDateTime, formatRelativeDay, formatTimeRange } from './dates';

test('an instant is shown in its own offset, whatever the zone of the phone', () => {
  expect(formatDateTime('2027-02-24T08:00:00+11:00')).toBe('Wed 24 Feb, 8:00 am');
});

test('a date keeps its day', () => {
  expect(formatDate('2019-03-15', 'withYear')).toBe('15 Mar 2019');
});

test.each([
  ['16:15', '17:45', '4:15–5:45 pm'],
  ['11:30', '12:30', '11:30 am–12:30 pm'],
])('%s to %s is %s', (start, end, expectedText) => {
  expect(formatTimeRange(start, end)).toBe(expectedText);
});

test.each([
  ['2027-02-23T23:30:00+11:00', 'Today'],
  ['2027-02-24', 'Tomorrow'],
  ['2027-03-01', 'Monday'],
  ['2027-03-02', '2 Mar'],
])('on Tuesday 23 February, %s is %s', (value, expectedText) => {
  expect(formatRelativeDay(value, '2027-02-23')).toBe(expectedText);
});
