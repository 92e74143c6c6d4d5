import type { Schema } from '../src/services/api/types';

export function buildMatchChild(
  overrides: Partial<Schema<'MatchChild'>> = {},
): Schema<'MatchChild'> {
  return {
    childId: 'anika',
    firstName: 'Anika',
    lastName: 'Nair',
    availability: null,
    selection: null,
    standDownEndDate: null,
    teamId: 'team-1',
    squadName: '15A Girls',
    capColour: 'blue',
    isSheetPublished: false,
    canReply: true,
    ...overrides,
  };
}

export function buildSquadPlayer(
  firstName: string,
  overrides: Partial<Schema<'MatchSquadPlayer'>> = {},
): Schema<'MatchSquadPlayer'> {
  return {
    childId: firstName.toLowerCase(),
    firstName,
    lastName: 'Tran',
    availability: null,
    selection: null,
    standDownEndDate: null,
    hasMedicalNotes: false,
    isExpected: true,
    isPresent: null,
    ...overrides,
  };
}

export function buildSquad(players: Schema<'MatchSquadPlayer'>[]): Schema<'MatchSquad'> {
  return { teamId: 'team-1', squadName: '15A Girls', side: 'away', sheetStatus: 'none', players };
}

/** An away match on the Saturday after TEST_PROFILE's server time. */
export function buildMatch(overrides: Partial<Schema<'MatchDetail'>> = {}): Schema<'MatchDetail'> {
  return {
    id: 'match-1',
    competitionId: 'competition-1',
    competitionName: 'Schools Cup 2026–27',
    round: 5,
    stage: 'regular',
    status: 'scheduled',
    homeTeam: { id: 'team-2', name: 'Kingsford', squadName: null },
    awayTeam: { id: 'team-1', name: 'Wattle Bay', squadName: '15A Girls' },
    ownSide: 'away',
    venue: { id: 'venue-1', name: 'Kingsford Pool', address: '1 Bay Street' },
    startsAt: '2027-02-27T09:00:00+11:00',
    endsAt: '2027-02-27T10:00:00+11:00',
    arrivesAt: '2027-02-27T08:30:00+11:00',
    busDepartsAt: '2027-02-27T07:45:00+11:00',
    notes: '',
    homeGoals: null,
    awayGoals: null,
    shootoutWinnerId: null,
    forfeitTeamId: null,
    children: [],
    squads: [],
    actions: {
      canEditSheet: false,
      canMarkRoll: false,
      canScore: false,
      canEnterResult: false,
      canEditMatch: false,
    },
    ...overrides,
  };
}
