import { selectChild } from './ChildPicker';

const tooYoung = { child: { id: 'too-young' }, action: 'none' };
const enrolled = { child: { id: 'enrolled' }, action: 'view_enrolment' };
const eligible = { child: { id: 'eligible' }, action: 'enrol' };

test('selects the requested child, even an ineligible one', () => {
  expect(selectChild([eligible, tooYoung], 'too-young')).toBe(tooYoung);
});

test('defaults to the first child who can enrol', () => {
  expect(selectChild([tooYoung, enrolled, eligible], undefined)).toBe(eligible);
});

test('prefers an enrolled child to an ineligible one', () => {
  expect(selectChild([tooYoung, enrolled], undefined)).toBe(enrolled);
});
