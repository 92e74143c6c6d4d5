import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildMatch,
  buildMatchChild,
  buildSquad,
  buildSquadPlayer,
} from '../../../../test/matchDayFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { MatchDetailScreen } from './MatchDetailScreen';

const REPLY_OPERATION = 'PUT /matches/match-1/availability/anika';
const AVAILABLE = { isAvailable: true, reason: null, takesBus: false };

function renderMatch(overrides: Partial<Schema<'MatchDetail'>>) {
  return renderScreen(MatchDetailScreen, {
    params: { matchId: 'match-1' },
    responses: { 'GET /matches/match-1': buildMatch(overrides), [REPLY_OPERATION]: {} },
  });
}

test('an available child can be booked on the bus', async () => {
  const { requests } = await renderMatch({
    children: [buildMatchChild({ availability: AVAILABLE })],
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'Taking the bus' }));

  const body = { isAvailable: true, takesBus: true };
  await waitFor(() => expect(requests).toContainEqual({ operation: REPLY_OPERATION, body }));
});

test('an unavailable child can be given a reason', async () => {
  const availability = { ...AVAILABLE, isAvailable: false };
  const { requests } = await renderMatch({ children: [buildMatchChild({ availability })] });

  fireEvent.press(await screen.findByText('Add a reason'));
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Family wedding');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const body = { isAvailable: false, reason: 'Family wedding' };
  await waitFor(() => expect(requests).toContainEqual({ operation: REPLY_OPERATION, body }));
});

test('a selected child without a reply is asked to confirm', async () => {
  const selection = { capNumber: 7, isGoalkeeper: false, isCaptain: false };

  await renderMatch({ children: [buildMatchChild({ selection })] });

  expect(await screen.findByText(/cap 7 · Please confirm/)).toBeOnTheScreen();
});

test('the calendar entry starts at the arrival time', async () => {
  const { device } = await renderMatch({});

  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  await screen.findByText('Added to your calendar');
  expect(device.calendar.addEvent).toHaveBeenCalledWith({
    title: '15A Girls v Kingsford',
    startsAt: '2027-02-27T08:30:00+11:00',
    endsAt: '2027-02-27T10:00:00+11:00',
    location: 'Kingsford Pool, 1 Bay Street',
    notes: 'The match starts at 9:00 am.\nThe bus leaves at 7:45 am.',
  });
});

test.each([
  ['Postponed', { status: 'postponed' }],
  ['Cancelled', { status: 'cancelled' }],
  [
    'Kingsford forfeited',
    { status: 'forfeit', forfeitTeamId: 'team-2', homeGoals: 0, awayGoals: 5 },
  ],
  ['No match this round', { status: 'bye', awayTeam: null, ownSide: 'home' }],
] as const)('"%s" replaces the reply', async (text, overrides) => {
  await renderMatch({ ...overrides, children: [buildMatchChild({ canReply: false })] });

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Can Anika play?')).toBeNull();
});

test('the bus list has only the children who are booked', async () => {
  const players = [
    buildSquadPlayer('Billie', { availability: { ...AVAILABLE, takesBus: true } }),
    buildSquadPlayer('Chloe', { availability: AVAILABLE }),
  ];
  await renderMatch({ squads: [buildSquad(players)] });

  fireEvent.press(await screen.findByText('Bus list (1)'));

  expect(screen.getByText('Billie Tran')).toBeOnTheScreen();
  expect(screen.queryByText('Chloe Tran')).toBeNull();
});
