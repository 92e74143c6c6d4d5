import fc from 'fast-check';
import { formatMoney, parseDollars } from './money';

test.each([
  ['$25', 2500],
  ['25.00', 2500],
  ['1,250.50', 125_050],
  [' $ 19.9 ', 1990],
  ['.5', 50],
  ['-$5', -500],
])('parseDollars reads %j as %i cents', (text, expectedCents) => {
  expect(parseDollars(text)).toBe(expectedCents);
});

test.each(['', '$', '25,50', '1.234', '1e3', 'twenty'])('parseDollars refuses %j', (text) => {
  expect(parseDollars(text)).toBeNaN();
});

test('parseDollars reverses formatMoney', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), (cents) => parseDollars(formatMoney(cents)) === cents),
    { seed: 1 },
  );
});
