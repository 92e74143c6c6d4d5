import { screen, userEvent } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MoveEnrolmentScreen } from './MoveEnrolmentScreen';

const ENROLMENT = {
  id: 'enrolment-1',
  childId: 'child-1',
  childName: 'Rohan Nair',
  classId: 'Dolphins',
  title: 'Dolphins',
  termId: 'term-1',
  termName: 'Term 1, 2027',
  discipline: 'swimming',
};

function createClass(name: string, overrides = {}) {
  const schedule = { weekday: 4, startTime: '16:00', durationMin: 30 };
  const occupancy = { status: 'open', capacity: 8, heldCount: 6, waitlistCount: 0 };
  return { id: name, name, minAge: 7, maxAge: 10, ...schedule, ...occupancy, ...overrides };
}

function renderMove(responses = {}) {
  const items = [
    createClass('Dolphins'),
    createClass('Sharks'),
    createClass('Turtles', { status: 'full', heldCount: 8 }),
    createClass('Seals', { status: 'cancelled', heldCount: 0 }),
  ];
  return renderScreen(MoveEnrolmentScreen, {
    profile: { role: 'admin' },
    params: { enrolment: ENROLMENT },
    responses: { 'GET /admin/classes': { items, nextCursor: null }, ...responses },
  });
}

test("requests the classes of the enrolment's term, discipline and child", async () => {
  const { requests } = await renderMove();
  await screen.findByText('Sharks');

  expect(requests.find(({ operation }) => operation === 'GET /admin/classes')).toMatchObject({
    query: { termId: 'term-1', discipline: 'swimming', childId: 'child-1' },
  });
});

test('the current class, a full class and a cancelled class are not selectable', async () => {
  await renderMove();

  expect(await screen.findByRole('button', { name: /Sharks/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Dolphins|Turtles|Seals/ })).toBeNull();
});

test('a refused move shows the cause and keeps the reason', async () => {
  await renderMove({
    'POST /admin/enrolments/enrolment-1/move': createProblem(422, 'enrolment_overlap', {
      values: { className: 'Discover diving' },
    }),
  });

  await userEvent.press(await screen.findByText('Sharks'));
  await userEvent.paste(screen.getByLabelText('Reason'), 'Ready to move up');
  await userEvent.press(screen.getByRole('button', { name: 'Move to this class' }));

  expect(await screen.findByText('This clashes with Discover diving.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Ready to move up');
});
