import type { Database } from '../../database/connection.ts';
import { formatDate } from '../../display-format.ts';
import type { StaffAssignment } from './schemas.ts';

function listClasses(database: Database, coachId: string, today: string) {
  return database
    .selectFrom('classes')
    .innerJoin('terms', 'terms.id', 'classes.termId')
    .select(['classes.id', 'classes.name', 'terms.name as periodName'])
    .where('coachId', '=', coachId)
    .where('terms.endDate', '>=', today)
    .where('cancelledAt', 'is', null)
    .where('classes.archivedAt', 'is', null)
    .orderBy('terms.startDate')
    .orderBy('classes.name')
    .execute();
}

function listCamps(database: Database, coachId: string, today: string) {
  return database
    .selectFrom('camps')
    .select(['id', 'title as name', 'startDate as date'])
    .where('coachId', '=', coachId)
    .where('endDate', '>=', today)
    .where('cancelledAt', 'is', null)
    .where('archivedAt', 'is', null)
    .orderBy('startDate')
    .execute();
}

function listTeams(database: Database, coachId: string, today: string) {
  return database
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['teams.id', 'competitions.name as periodName'])
    .select((eb) => eb.fn.coalesce('squadName', 'teams.name').as('name'))
    .where('coachId', '=', coachId)
    .where('competitions.endDate', '>=', today)
    .where('competitions.archivedAt', 'is', null)
    .orderBy('squadName')
    .execute();
}

function listSubstitutions(database: Database, coachId: string, today: string) {
  return database
    .selectFrom('classSessions')
    .innerJoin('classes', 'classes.id', 'classSessions.classId')
    .select(['classes.id', 'classes.name', 'sessionDate as date'])
    .where('substituteCoachId', '=', coachId)
    .where('sessionDate', '>=', today)
    .where('classSessions.cancelledAt', 'is', null)
    .where('classes.cancelledAt', 'is', null)
    .orderBy('sessionDate')
    .execute();
}

function toDatedAssignment(
  type: StaffAssignment['type'],
  { id, name, date }: { id: string; name: string; date: string },
): StaffAssignment {
  return { type, id, name, periodName: formatDate(date) };
}

/** What `coachId` is responsible for on or after `today`. */
export async function listAssignments(
  database: Database,
  coachId: string,
  today: string,
): Promise<StaffAssignment[]> {
  const classes = await listClasses(database, coachId, today);
  const camps = await listCamps(database, coachId, today);
  const teams = await listTeams(database, coachId, today);
  const substitutions = await listSubstitutions(database, coachId, today);
  return [
    ...classes.map((row) => ({ type: 'class' as const, ...row })),
    ...camps.map((row) => toDatedAssignment('camp', row)),
    ...teams.map((row) => ({ type: 'team' as const, ...row })),
    ...substitutions.map((row) => toDatedAssignment('substitution', row)),
  ];
}
