import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMatchChild } from '../../../test/matchDayFixtures';
import { createProblem, type MockResponses } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import type { Schema } from '../../services/api/types';
import { NextMatchCard } from './NextMatchCard';

const REPLY_OPERATION = 'PUT /matches/match-1/availability/anika';

function renderCard(overrides: Partial<Schema<'NextMatch'>>, responses?: MockResponses) {
  const match: Schema<'NextMatch'> = {
    ...buildMatchChild(),
    matchId: 'match-1',
    opponentName: 'Kingsford',
    round: 5,
    stage: 'regular',
    startsAt: '2027-02-27T09:00:00+11:00',
    arrivesAt: null,
    liveScore: null,
    ...overrides,
  };
  return renderScreen(() => <NextMatchCard match={match} />, { responses });
}

test('one tap sends the reply', async () => {
  const { requests } = await renderCard({}, { [REPLY_OPERATION]: {} });

  fireEvent.press(screen.getByRole('button', { name: 'Can play: Anika' }));

  await waitFor(() =>
    expect(requests).toContainEqual({ operation: REPLY_OPERATION, body: { isAvailable: true } }),
  );
});

test('a refused reply shows its cause', async () => {
  await renderCard({}, { [REPLY_OPERATION]: createProblem(409, 'match_replies_closed') });

  fireEvent.press(screen.getByRole('button', { name: "Can't play: Anika" }));

  expect(await screen.findByText(/Replies for this match have closed/)).toBeOnTheScreen();
});

test('a live match shows the score in place of the times', async () => {
  await renderCard({ canReply: false, liveScore: { goalsFor: 7, goalsAgainst: 5 } });

  expect(screen.getByText('7–5')).toBeOnTheScreen();
  expect(screen.queryByText('9:00 am')).toBeNull();
});
