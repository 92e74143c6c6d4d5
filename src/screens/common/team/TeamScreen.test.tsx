import { fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { TeamScreen } from './TeamScreen';

const SCHOOL_TEAM = { id: 'team-1', name: 'Wattle Bay', squadName: '15A Girls' };

const AWAY_MATCH: Schema<'MatchSummary'> = {
  id: 'match-1',
  competitionId: 'competition-1',
  competitionName: 'Schools Cup',
  round: 1,
  stage: 'regular',
  status: 'final',
  homeTeam: { id: 'team-2', name: 'Kingsford', squadName: null },
  awayTeam: SCHOOL_TEAM,
  venue: null,
  startsAt: '2027-02-06T09:00:00+11:00',
  arrivesAt: null,
  busDepartsAt: null,
  notes: '',
  homeGoals: 7,
  awayGoals: 9,
  shootoutWinnerId: null,
  forfeitTeamId: null,
};

const STANDINGS: Schema<'Standings'> = {
  rows: [
    {
      team: SCHOOL_TEAM,
      rank: 1,
      points: 3,
      playedCount: 1,
      winCount: 1,
      drawCount: 0,
      lossCount: 0,
      goalsFor: 9,
      goalsAgainst: 7,
      tieBreak: null,
    },
  ],
  latestRound: 1,
  finalistCount: 4,
  tieBreakRule: 'head_to_head',
  adjustments: [],
};

const TEAM: Schema<'TeamDetail'> = {
  id: 'team-1',
  squadName: '15A Girls',
  coachName: 'Sam Okafor',
  competitionId: 'competition-1',
  competitionName: 'Schools Cup',
  memberCount: 13,
  recentOutcomes: ['win'],
  canManage: false,
  ownChildren: [{ id: 'child-1', firstName: 'Anika' }],
  upcomingMatches: [],
  pastMatches: [AWAY_MATCH],
  standings: STANDINGS,
};

const STATISTICS: Schema<'SeasonStatistics'> = {
  totals: null,
  players: [
    {
      childId: 'child-1',
      firstName: 'Anika',
      lastName: 'Nair',
      matchCount: 5,
      goalCount: 0,
      assistCount: 2,
      stealCount: 3,
      exclusionCount: 4,
      saveCount: 21,
      savePercentage: 62,
    },
  ],
};

function renderTeam(
  team: Partial<Schema<'TeamDetail'>>,
  params = {},
  statistics: unknown = STATISTICS,
) {
  return renderScreen(TeamScreen, {
    params: { teamId: 'team-1', ...params },
    responses: {
      'GET /teams/team-1': { ...TEAM, ...team },
      'GET /teams/team-1/statistics': statistics,
    },
  });
}

test("an away result has the school's goals first", async () => {
  await renderTeam({});

  expect(await screen.findByRole('button', { name: /Kingsford/ })).toHaveTextContent(/9–7Won/);
});

test('a lost shoot-out is a loss, not a draw', async () => {
  await renderTeam({ pastMatches: [{ ...AWAY_MATCH, awayGoals: 7, shootoutWinnerId: 'team-2' }] });

  expect(await screen.findByRole('button', { name: /Kingsford/ })).toHaveTextContent(
    /Shoot-out7–7Lost/,
  );
});

test("with a childId it opens on that child's season", async () => {
  await renderTeam({}, { childId: 'child-1' });

  expect(await screen.findByText("Anika's season")).toBeOnTheScreen();
  expect(screen.getByText('62%')).toBeOnTheScreen();
});

test('statistics that fail to load show Retry', async () => {
  await renderTeam({}, { childId: 'child-1' }, createProblem(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a ladder ranked by percentage shows it in place of goal difference', async () => {
  await renderTeam({ standings: { ...STANDINGS, tieBreakRule: 'percentage' } });

  fireEvent.press(await screen.findByRole('tab', { name: 'Ladder' }));

  expect(
    screen.getByLabelText(/^1st, Wattle Bay, 3 points, .*percentage 128.6$/),
  ).toBeOnTheScreen();
});

test('before the first result it shows no rank', async () => {
  await renderTeam({ pastMatches: [], standings: { ...STANDINGS, latestRound: null } });

  expect(await screen.findByText('New season')).toBeOnTheScreen();
});

test("a parent has no link to the team's players", async () => {
  await renderTeam({});
  await screen.findByText('15A Girls');

  expect(screen.queryByRole('button', { name: 'Players' })).toBeNull();
});
