import type { FactoryTarget, Overrides } from './factory.ts';
import { createCoach } from './users.ts';

export function createCompetition(
  { database }: FactoryTarget,
  overrides: Overrides<'competitions'> = {},
) {
  return database
    .insertInto('competitions')
    .values({
      name: 'Schools Cup 2026–27',
      startDate: '2026-10-17',
      endDate: '2027-03-27',
      ageCutoffDate: '2026-12-31',
      maxAge: 15,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An opponent, unless `overrides` has a squadName and a coachId. */
export function createTeam(
  { database }: FactoryTarget,
  competition: { id: string },
  overrides: Overrides<'teams'> = {},
) {
  return database
    .insertInto('teams')
    .values({ competitionId: competition.id, name: 'Kingsford', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Scheduled for Saturday 6 February 2027 at 09:00. */
export function createMatch(
  { database }: FactoryTarget,
  homeTeam: { id: string; competitionId: string },
  awayTeam: { id: string } | null,
  overrides: Overrides<'matches'> = {},
) {
  return database
    .insertInto('matches')
    .values({
      competitionId: homeTeam.competitionId,
      round: 1,
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam?.id,
      startsAt: new Date('2027-02-06T09:00:00+11:00'),
      arrivesAt: new Date('2027-02-06T08:30:00+11:00'),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createTeamMember(
  { database, clock }: FactoryTarget,
  team: { id: string },
  child: { id: string },
): Promise<void> {
  await database
    .insertInto('teamMembers')
    .values({ teamId: team.id, childId: child.id, joinedAt: clock.getNow() })
    .execute();
}

/** A competition, the school's team with its coach, an opponent, and a home match between them. */
export async function createSchoolMatch(target: FactoryTarget, overrides?: Overrides<'matches'>) {
  const coach = await createCoach(target);
  const competition = await createCompetition(target);
  const team = await createTeam(target, competition, {
    name: 'Wattle Bay',
    squadName: '15A Girls',
    coachId: coach.id,
  });
  const opponent = await createTeam(target, competition);
  const match = await createMatch(target, team, opponent, overrides);
  return { coach, competition, team, opponent, match };
}
