import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Assessments, Discipline } from '../../database/tables.generated.ts';
import { isOnRoster } from './roster-condition.ts';

/** One roster of a coach that holds, held or will hold a child. */
export interface RosterMembership {
  discipline: Discipline;
  /**
   * True if the term or camp is running and the child has not left. Team membership outlasts a
   * season, so a team counts only up to the term in which its season ends.
   */
  isCurrent: boolean;
  /** The child's last date on the roster; null for a team, whose membership has no end yet. */
  lastDate: string | null;
}

export async function listRosterMemberships(
  database: Database,
  { coachId, childId, today }: { coachId: string; childId: string; today: string },
): Promise<RosterMembership[]> {
  const { rows } = await sql<RosterMembership>`
    select discipline, ${today} between first_date and last_date as is_current, last_date
    from (
      select
        discipline,
        coalesce(terms.start_date, camps.start_date) as first_date,
        least(terms.end_date, camps.end_date, enrolments.end_date - 1) as last_date
      from enrolments
      left join classes on classes.id = enrolments.class_id
      left join terms on terms.id = classes.term_id
      left join camps on camps.id = enrolments.camp_id
      join programs on programs.id = coalesce(classes.program_id, camps.program_id)
      where child_id = ${childId} and ${isOnRoster(sql.ref('enrolments.start_date'))}
        and (coalesce(classes.coach_id, camps.coach_id) = ${coachId} or exists (
          select from class_sessions sessions
          where sessions.class_id = classes.id and substitute_coach_id = ${coachId}
            and ${isOnRoster(sql.ref('sessions.session_date'))}
        ))
    ) enrolment_periods
    union all
    select 'water_polo', competitions.archived_at is null and exists (
      select from terms
      where terms.archived_at is null and ${today} between terms.start_date and terms.end_date
        and terms.start_date <= competitions.end_date
    ), null
    from team_members
    join teams on teams.id = team_members.team_id
    join competitions on competitions.id = teams.competition_id
    where child_id = ${childId} and coach_id = ${coachId} and ended_at is null`.execute(database);
  return rows;
}

export function findChild(database: Database, childId: string) {
  return database.selectFrom('children').selectAll().where('id', '=', childId).executeTakeFirst();
}

/** Serialises the assessments of one child. */
export function lockChild(database: Database, childId: string) {
  return database
    .selectFrom('children')
    .select(['id', 'parentId', 'firstName'])
    .where('id', '=', childId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findSafetyDetails(database: Database, childId: string) {
  return database
    .selectFrom('children')
    .innerJoin('userProfiles as parents', 'parents.id', 'children.parentId')
    .select(['firstName', 'lastName', 'medicalNotes', 'emergencyName', 'emergencyPhone'])
    .select(['parents.fullName as parentName', 'parents.mobile as parentMobile'])
    .where('children.id', '=', childId)
    .executeTakeFirst();
}

export function findLevelDiscipline(database: Database, levelId: string) {
  return database
    .selectFrom('levels')
    .innerJoin('programs', 'programs.id', 'levels.programId')
    .select('discipline')
    .where('levels.id', '=', levelId)
    .executeTakeFirst();
}

/** Returns false, and stores nothing, if an assessment with that ID exists. */
export async function insertAssessment(
  database: Database,
  assessment: Insertable<Assessments> & { id: string },
  skillChanges: { skillId: string; isAchieved: boolean }[],
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('assessments')
    .values(assessment)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return false;
  if (skillChanges.length > 0) {
    await database
      .insertInto('assessmentSkills')
      .values(skillChanges.map((change) => ({ ...change, assessmentId: assessment.id })))
      .execute();
  }
  return true;
}
