import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPlayer } from '../factories/match-day.ts';
import { createMatch, createSchoolMatch } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { getNextMatches, putAvailability } from './requests.ts';

const server = useTestServer();

const A_WEEK_LATER = { startsAt: new Date('2027-02-13T09:00:00+11:00') };

async function arrangeTwoMatches(firstMatchOverrides = {}) {
  const { team, opponent, match } = await createSchoolMatch(server, firstMatchOverrides);
  const laterMatch = await createMatch(server, opponent, team, A_WEEK_LATER);
  return { team, match, laterMatch, ...(await createPlayer(server, team)) };
}

test('the earliest match comes with its opponent, cap colour and reply', async () => {
  const { parent, child, match } = await arrangeTwoMatches();
  await putAvailability(server, match, { parent, child }, { isAvailable: true }).expect(200);

  expect(await getNextMatches(server, parent)).toMatchObject([
    {
      matchId: match.id,
      opponentName: 'Kingsford',
      capColour: 'white',
      availability: { isAvailable: true },
      canReply: true,
      liveScore: null,
    },
  ]);
});

test.each(['postponed', 'cancelled'])('a %s match is skipped', async (status) => {
  const { parent, laterMatch } = await arrangeTwoMatches({ status });

  expect(await getNextMatches(server, parent)).toMatchObject([
    { matchId: laterMatch.id, capColour: 'blue' },
  ]);
});

test('each child has a match', async () => {
  const { parent, team } = await arrangeTwoMatches();
  await createPlayer(server, team, { parentId: parent.id, firstName: 'Rohan' });

  expect(await getNextMatches(server, parent)).toHaveLength(2);
});

test('the live score counts neither deleted nor shoot-out goals', async () => {
  const { parent, match } = await arrangeTwoMatches({ status: 'live' });
  const events = [
    { side: 'home', type: 'goal' },
    { side: 'home', type: 'penalty_goal' },
    { side: 'home', type: 'goal', isDeleted: true },
    { side: 'away', type: 'extra_player_goal' },
    { side: 'away', type: 'shootout_goal' },
  ].map((event, sequence) => ({
    ...event,
    id: randomUUID(),
    matchId: match.id,
    sequence,
    period: 1,
  }));
  await server.database.insertInto('matchEvents').values(events).execute();

  const [nextMatch] = await getNextMatches(server, parent);

  expect(nextMatch.liveScore).toEqual({ goalsFor: 2, goalsAgainst: 1 });
});

test('during a live match, the next one is listed until it has a reply', async () => {
  const { parent, child, laterMatch } = await arrangeTwoMatches({ status: 'live' });
  expect(await getNextMatches(server, parent)).toHaveLength(2);

  await putAvailability(server, laterMatch, { parent, child }, { isAvailable: true }).expect(200);

  expect(await getNextMatches(server, parent)).toHaveLength(1);
});

test('a match left live for a day gives way to the next one', async () => {
  const { parent, laterMatch } = await arrangeTwoMatches({ status: 'live' });
  server.clock.setVenueTime('2027-02-07', '09:00');

  expect(await getNextMatches(server, parent)).toMatchObject([{ matchId: laterMatch.id }]);
});
