import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { ClassesScreen } from './ClassesScreen';

const SESSION = {
  id: 'session-1',
  className: 'Goalkeeper clinic',
  discipline: 'water_polo',
  levelName: 'Junior',
  startTime: '18:00',
  durationMin: 60,
  coachName: 'Sam Okafor',
  hasSubstitute: true,
  isTakenByUser: true,
  isCancelled: false,
  rosterCount: 6,
  markedCount: 0,
  reportedAbsenceCount: 0,
};

/** The coach has no session today, and covers one on Friday. */
function getSchedule({ query: { date } }) {
  const isFriday = date === '2027-02-26';
  return {
    date,
    items: isFriday ? [SESSION] : [],
    nextCursor: null,
    week: [],
    nextSessionDate: isFriday ? null : '2027-02-26',
    camps: [],
  };
}

function renderClasses() {
  return renderScreen(ClassesScreen, {
    profile: { role: 'coach' },
    responses: { 'GET /coaching/schedule': getSchedule },
  });
}

test('a day without classes leads to the next one', async () => {
  await renderClasses();

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the next class' }));

  expect(await screen.findByText("6:00–7:00 pm · You're covering")).toBeOnTheScreen();
});

test("the next day's roster is fetched before it is opened", async () => {
  const { requests } = await renderClasses();

  await waitFor(() =>
    expect(requests.map(({ operation }) => operation)).toContain('GET /sessions/session-1/roster'),
  );
});
