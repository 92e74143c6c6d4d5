import { runInTransaction, type Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { lockCompetition } from './competition-queries.ts';
import { waterPoloProblems } from './problems.ts';
import {
  countWaterPoloClasses,
  insertTeam,
  listCoaches,
  lockTeam,
  replaceTeamClasses,
  updateTeamRow,
} from './team-queries.ts';
import type { TeamInput } from './team-schemas.ts';

async function assertSquadValid(database: Database, { squad }: TeamInput): Promise<void> {
  if (!squad) return;
  const coaches = await listCoaches(database);
  if (!coaches.some((coach) => coach.id === squad.coachId)) {
    throw httpProblems.createForField('squad.coachId', 'invalid', 'coachId is not active staff');
  }
  if ((await countWaterPoloClasses(database, squad.classIds)) !== squad.classIds.length) {
    const detail = 'classIds must be distinct water polo classes';
    throw httpProblems.createForField('squad.classIds', 'invalid', detail);
  }
}

function toColumns({ name, squad }: TeamInput) {
  return { name, squadName: squad?.name ?? null, coachId: squad?.coachId ?? null };
}

function rethrowDuplicateName(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const detail = 'the competition already has a team with this name';
  throw waterPoloProblems.createForField('name', 'team_name_taken', detail);
}

export function createTeam(context: Context, competitionId: string, input: TeamInput) {
  return runInTransaction(context, async ({ database }) => {
    requireFound(await lockCompetition(database, competitionId), 'competition');
    await assertSquadValid(database, input);
    const columns = { ...toColumns(input), competitionId };
    const team = await insertTeam(database, columns).catch(rethrowDuplicateName);
    await replaceTeamClasses(database, team.id, input.squad?.classIds ?? []);
    return team;
  });
}

export function updateTeam(context: Context, teamId: string, input: TeamInput): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const team = requireFound(await lockTeam(database, teamId), 'team');
    if (!input.squad && team.memberCount > 0) {
      throw waterPoloProblems.create('team_has_members', 'a team with members needs a squad');
    }
    await assertSquadValid(database, input);
    await updateTeamRow(database, teamId, toColumns(input)).catch(rethrowDuplicateName);
    await replaceTeamClasses(database, teamId, input.squad?.classIds ?? []);
  });
}
