import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMatch, buildSquad, buildSquadPlayer } from '../../../../test/matchDayFixtures';
import { NETWORK_ERROR } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MatchRollScreen } from './MatchRollScreen';

const ROLL_OPERATION = 'PUT /matches/match-1/teams/team-1/roll';

function renderRoll(serverTime: string, rollResponse: unknown = null) {
  const players = [
    buildSquadPlayer('Billie'),
    buildSquadPlayer('Chloe', { isPresent: false }),
    buildSquadPlayer('Dani', { isExpected: false }),
  ];
  return renderScreen(MatchRollScreen, {
    params: { matchId: 'match-1', teamId: 'team-1' },
    profile: { role: 'coach', serverTime },
    responses: {
      'GET /matches/match-1': buildMatch({ squads: [buildSquad(players)] }),
      [ROLL_OPERATION]: rollResponse,
    },
  });
}

test('one tap marks only the expected, unmarked players present', async () => {
  const { requests } = await renderRoll('2027-02-27T08:00:00+11:00');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark the last one present' }));

  await waitFor(() =>
    expect(requests.find(({ operation }) => operation === ROLL_OPERATION)?.body).toMatchObject({
      marks: [{ childId: 'billie', isPresent: true }],
    }),
  );
});

test('a complete roll says so', async () => {
  await renderRoll('2027-02-27T08:00:00+11:00', NETWORK_ERROR);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Present: Billie Tran' }));

  expect(await screen.findByText('Everyone is marked')).toBeOnTheScreen();
});

test('a mark made offline is shown and counted as unsent', async () => {
  await renderRoll('2027-02-27T08:00:00+11:00', NETWORK_ERROR);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Present: Billie Tran' }));

  expect(await screen.findByText('1 mark will send when you reconnect')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Present: Billie Tran' })).toBeChecked();
});

test('the roll cannot be marked before the day of the match', async () => {
  await renderRoll('2027-02-26T20:00:00+11:00');

  await screen.findByText('Billie Tran');

  expect(screen.queryByRole('checkbox')).toBeNull();
});
