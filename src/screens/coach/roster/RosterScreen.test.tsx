import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NETWORK_ERROR } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { RosterScreen } from './RosterScreen';

const ATTENDANCE_OPERATION = 'POST /sessions/session-1/attendance';

function createChild(firstName, overrides = {}) {
  return {
    id: firstName,
    firstName,
    lastName: 'Nair',
    age: 14,
    hasMedicalNotes: false,
    level: { levelId: 'junior', levelName: 'Junior', skillCount: 8, achievedSkillCount: 6 },
    isReadyForPromotion: false,
    present: null,
    isReportedAbsent: false,
    isFirstSession: false,
    ...overrides,
  };
}

async function renderRoster(children, { attendanceResponse = null, ...overrides } = {}) {
  const roster = {
    id: 'session-1',
    classId: 'class-1',
    className: '15A Girls squad',
    discipline: 'water_polo',
    levelId: 'junior',
    sessionDate: '2027-02-23',
    startTime: '16:15',
    isCancelled: false,
    canSendNotice: true,
    sessions: [{ id: 'session-1', sessionDate: '2027-02-23', isCancelled: false }],
    children,
    ...overrides,
  };
  const { requests } = await renderScreen(RosterScreen, {
    params: { sessionId: 'session-1' },
    profile: { role: 'coach' },
    responses: {
      'GET /sessions/session-1/roster': roster,
      [ATTENDANCE_OPERATION]: attendanceResponse,
    },
  });
  await screen.findByText('15A Girls squad');
  const listSentMarks = () =>
    requests.filter(({ operation }) => operation === ATTENDANCE_OPERATION).map(({ body }) => body);
  return { listSentMarks };
}

test.each([
  [{}, 'Junior · 6 of 8 skills'],
  [{ level: null }, 'No level yet'],
  [{ hasMedicalNotes: true }, 'Medical note'],
  [{ isReportedAbsent: true }, 'Parent says: away today'],
  [{ isReadyForPromotion: true }, 'Ready to move up'],
  [{ isFirstSession: true }, 'First session'],
])('a child with %j shows "%s"', async (overrides, expectedText) => {
  await renderRoster([createChild('Anika', overrides)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('one tap marks the unmarked children, and a reported absence as absent', async () => {
  const { listSentMarks } = await renderRoster([
    createChild('Anika', { present: false }),
    createChild('Billie'),
    createChild('Chloe', { isReportedAbsent: true }),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Mark 1 present, 1 absent' }));

  await waitFor(() =>
    expect(listSentMarks()).toMatchObject([
      { childId: 'Billie', present: true },
      { childId: 'Chloe', present: false },
    ]),
  );
});

test('pressing the checked toggle clears the mark', async () => {
  const { listSentMarks } = await renderRoster([createChild('Anika', { present: true })]);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Present: Anika Nair' }));

  await waitFor(() => expect(listSentMarks()).toMatchObject([{ childId: 'Anika', present: null }]));
});

test('a mark that cannot be sent stays on the screen and is counted', async () => {
  await renderRoster([createChild('Anika')], { attendanceResponse: NETWORK_ERROR });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Absent: Anika Nair' }));

  expect(await screen.findByText('1 mark will send when you reconnect')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Absent: Anika Nair' })).toBeChecked();
});

test.each([{ sessionDate: '2027-03-02' }, { isCancelled: true }])(
  'a session with %j has no toggles',
  async (overrides) => {
    await renderRoster([createChild('Anika')], overrides);

    expect(screen.queryByRole('checkbox')).toBeNull();
  },
);
