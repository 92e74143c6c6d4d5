import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ENROLMENT } from '../../../../test/enrolmentFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ChildDetailScreen } from './ChildDetailScreen';

test('pulling to refresh reloads the enrolments too', async () => {
  const getEnrolments = jest.fn().mockReturnValue({ items: [] });
  await renderScreen(ChildDetailScreen, {
    params: { childId: 'child-1' },
    responses: {
      'GET /children/child-1/progress': { child: { ...ENROLMENT.child, age: 14 }, disciplines: [] },
      'GET /children/child-1/enrolments': getEnrolments,
    },
  });
  await screen.findByText('No current enrolments');
  getEnrolments.mockReturnValue({ items: [ENROLMENT] });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('15A Girls squad')).toBeOnTheScreen();
});
