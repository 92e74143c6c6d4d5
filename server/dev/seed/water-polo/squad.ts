import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { HELD_STATUSES } from '../../../src/database/enrolment-statuses.ts';
import { addMilliseconds, DAY_MS } from '../../../src/time/clock.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import type { SeededRandom } from '../random.ts';
import {
  createEventLog,
  distributeGoals,
  FEATURED_CAP_NUMBER,
  GOALKEEPER_CAP_NUMBERS,
} from './event-log.ts';
import { createLiveEventLog, LIVE_PERIOD } from './live-event-log.ts';
import type { SeedMatch } from './schedule.ts';
import { SCHOOL_TEAM_NAME, type SeasonDefinition } from './seasons.ts';

const CAPTAIN_CAP_NUMBER = 3;
/** The first reserve takes this cap in even rounds. */
const ROTATED_CAP_NUMBER = 11;
const UNAVAILABLE_REASONS = ['Away for a family wedding', 'Rowing regatta'];

export interface Squad {
  season: SeasonDefinition;
  teamId: string;
  coachId: string;
  /** The training class in the current term. */
  classId: string;
  rules: { periodCount: number; periodDurationMin: number; sheetPlayerLimit: number };
  /** The team's own matches, in order. */
  matches: SeedMatch[];
}

/** The children of the training class in cap order; those who joined it last are the reserves. */
async function listMemberIds({ database }: Context, { classId, season }: Squad) {
  const children = await database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select(['children.id', 'firstName'])
    .where('classId', '=', classId)
    .where('status', 'in', HELD_STATUSES)
    .where('startDate', 'is not', null)
    .orderBy('startDate')
    .orderBy('lastName')
    .orderBy('firstName')
    .execute();
  const featuredChildren = children.filter((child) => child.firstName === season.featuredFirstName);
  return children
    .filter((child) => !featuredChildren.includes(child))
    .toSpliced(FEATURED_CAP_NUMBER - 1, 0, ...featuredChildren)
    .map((child) => child.id);
}

function createSheetPlayers(squad: Squad, match: SeedMatch, memberIds: string[]) {
  const { sheetPlayerLimit } = squad.rules;
  const reserveId = match.round % 2 === 0 ? memberIds[sheetPlayerLimit] : undefined;
  return memberIds.slice(0, sheetPlayerLimit).map((childId, index): NewRow<'teamSheetPlayers'> => {
    const capNumber = index + 1;
    return {
      matchId: match.id,
      teamId: squad.teamId,
      capNumber,
      childId: capNumber === ROTATED_CAP_NUMBER ? (reserveId ?? childId) : childId,
      isGoalkeeper: GOALKEEPER_CAP_NUMBERS.some((goalkeeperCap) => goalkeeperCap === capNumber),
      isCaptain: capNumber === CAPTAIN_CAP_NUMBER,
    };
  });
}

function createMatchEvents(random: SeededRandom, { rules }: Squad, match: SeedMatch) {
  const { id: matchId, score, shootoutWinner } = match;
  if (!score) return createLiveEventLog(matchId);
  const periodScores = distributeGoals(
    random,
    { home: score[0], away: score[1] },
    rules.periodCount,
  );
  const shootoutWinnerSide = shootoutWinner && (shootoutWinner === match.home ? 'home' : 'away');
  return createEventLog(random, { ...rules, matchId, periodScores, shootoutWinnerSide });
}

async function seedPlayedMatches(
  context: Context,
  random: SeededRandom,
  squad: Squad,
  memberIds: string[],
) {
  const { database, now } = context;
  const matches = squad.matches.filter(({ status }) => status === 'final' || status === 'live');
  const sheets = matches.map((match) => ({
    matchId: match.id,
    teamId: squad.teamId,
    publishedAt: addMilliseconds(match.startsAt, -DAY_MS),
  }));
  const players = matches.flatMap((match) => createSheetPlayers(squad, match, memberIds));
  const replies = matches.flatMap((match) =>
    memberIds.map((childId) => ({
      matchId: match.id,
      childId,
      isAvailable: true,
      repliedAt: addMilliseconds(match.startsAt, -3 * DAY_MS),
    })),
  );
  const events = matches.flatMap((match) => createMatchEvents(random, squad, match));
  const scorers = matches
    .filter((match) => match.status === 'live')
    .map((match) => ({
      matchId: match.id,
      deviceId: randomUUID(),
      userId: squad.coachId,
      currentPeriod: LIVE_PERIOD,
      updatedAt: now,
    }));
  await insertRows(database, 'teamSheets', sheets);
  await insertRows(database, 'teamSheetPlayers', players);
  await insertRows(database, 'matchAvailabilities', replies);
  await insertRows(database, 'matchEvents', events);
  await insertRows(database, 'matchScorers', scorers);
}

/** Every fourth member, the featured child among them, has not replied; two cannot play. */
async function seedNextMatchReplies({ database, now }: Context, squad: Squad, memberIds: string[]) {
  const match = squad.matches.find(({ status }) => status === 'scheduled');
  if (!match) return;
  const repliedIds = memberIds.filter((_, index) => (index + 1 - FEATURED_CAP_NUMBER) % 4 !== 0);
  const replies = repliedIds.toReversed().map((childId, index) => {
    const reason = UNAVAILABLE_REASONS[index] ?? null;
    const isAvailable = reason === null;
    const takesBus = isAvailable && match.away === SCHOOL_TEAM_NAME && index % 3 !== 0;
    const repliedAt = addMilliseconds(now, -DAY_MS);
    return { matchId: match.id, childId, isAvailable, reason, takesBus, repliedAt };
  });
  // Without these rows, a seed made on a Friday starts with a push to every family that has not replied.
  const reminders = memberIds
    .filter((childId) => !repliedIds.includes(childId))
    .filter(() => match.startsAt <= addMilliseconds(now, 2 * DAY_MS))
    .map((childId) => ({ matchId: match.id, childId, startsAt: match.startsAt }));
  await insertRows(database, 'matchAvailabilities', replies);
  await insertRows(database, 'matchReminders', reminders);
}

/** Members, sheets, event logs and replies of one school team. */
export async function seedSquad(context: Context, random: SeededRandom, squad: Squad) {
  const memberIds = await listMemberIds(context, squad);
  const joinedAt = addMilliseconds(squad.matches[0]?.startsAt ?? context.now, -7 * DAY_MS);
  const members = memberIds.map((childId) => ({ teamId: squad.teamId, childId, joinedAt }));
  await insertRows(context.database, 'teamMembers', members);
  await seedPlayedMatches(context, random, squad, memberIds);
  await seedNextMatchReplies(context, squad, memberIds);
}
