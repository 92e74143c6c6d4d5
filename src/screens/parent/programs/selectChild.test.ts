import { selectChild } from './selectChild';

const ineligibleChild = { child: { id: 'ineligible' }, action: 'none' };
const enrolledChild = { child: { id: 'enrolled' }, action: 'view_enrolment' };
const eligibleChild = { child: { id: 'eligible' }, action: 'enrol' };

test('selects the requested child, even an ineligible one', () => {
  expect(selectChild([eligibleChild, ineligibleChild], 'ineligible')).toBe(ineligibleChild);
});

test('defaults to the first child who can enrol', () => {
  expect(selectChild([ineligibleChild, enrolledChild, eligibleChild], undefined)).toBe(
    eligibleChild,
  );
});

test('prefers an enrolled child to an ineligible one', () => {
  expect(selectChild([ineligibleChild, enrolledChild], undefined)).toBe(enrolledChild);
});
