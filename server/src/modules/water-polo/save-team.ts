import { runInTransaction, type Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { lockCompetition } from './competition-queries.ts';
import { waterPoloProblems } from './problems.ts';
import {
  countWaterPoloClasses,
  findActiveStaffMember,
  insertTeam,
  lockTeam,
  replaceTeamClasses,
  updateTeamRow,
} from './team-queries.ts';
import type { TeamInput } from './team-schemas.ts';

async function assertSquadValid(database: Database, input: TeamInput): Promise<void> {
  if (!input.isSchoolTeam) return;
  if (!(await findActiveStaffMember(database, input.coachId))) {
    throw httpProblems.createForField('coachId', 'invalid', 'coachId is not active staff');
  }
  if ((await countWaterPoloClasses(database, input.classIds)) !== input.classIds.length) {
    const detail = 'classIds must be distinct water polo classes';
    throw httpProblems.createForField('classIds', 'invalid', detail);
  }
}

function toColumns(input: TeamInput) {
  if (!input.isSchoolTeam) return { name: input.name, squadName: null, coachId: null };
  return { name: input.name, squadName: input.squadName, coachId: input.coachId };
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
    await replaceTeamClasses(database, team.id, input.isSchoolTeam ? input.classIds : []);
    return team;
  });
}

export function updateTeam(context: Context, teamId: string, input: TeamInput): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const team = requireFound(await lockTeam(database, teamId), 'team');
    if (!input.isSchoolTeam && team.memberCount > 0) {
      throw waterPoloProblems.create(
        'team_has_members',
        'isSchoolTeam must stay true while the team has members',
      );
    }
    await assertSquadValid(database, input);
    await updateTeamRow(database, teamId, toColumns(input)).catch(rethrowDuplicateName);
    await replaceTeamClasses(database, teamId, input.isSchoolTeam ? input.classIds : []);
  });
}
