import { fireEvent, screen } from '@testing-library/react-native';
import { ENROLMENT } from '../../../../test/enrolmentFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ChildEnrolments } from './ChildEnrolments';

function renderEnrolments(items) {
  return renderScreen(() => <ChildEnrolments childId="child-1" discipline="diving" />, {
    responses: { 'GET /children/child-1/enrolments': { items } },
  });
}

test('a row opens its enrolment', async () => {
  const { navigationActions } = await renderEnrolments([ENROLMENT]);

  fireEvent.press(await screen.findByText('15A Girls squad'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'EnrolmentDetail', params: { enrolmentId: ENROLMENT.id } } },
  ]);
});

test('"Find a class" opens Programs for the child and the discipline', async () => {
  const { navigationActions } = await renderEnrolments([]);

  fireEvent.press(screen.getByText('Find a class'));

  expect(navigationActions).toMatchObject([
    { payload: { params: { params: { childId: 'child-1', discipline: 'diving' } } } },
  ]);
});

test('past enrolments are shown on request', async () => {
  await renderEnrolments([{ ...ENROLMENT, status: 'completed' }]);
  expect(await screen.findByText('No current enrolments')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Show 1 past enrolment'));

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});
