import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import type { Discipline, ProgramStream } from '../../database/tables.generated.ts';

/** The order in which a child moves through the programs of one discipline. */
const STREAM_ORDER: ProgramStream[] = [
  'learn',
  'non_competitive',
  'interschool',
  'competitive',
  'national',
];

export interface CurrentLevel {
  childId: string;
  discipline: Discipline;
  levelId: string;
  levelName: string;
  skillCount: number;
  achievedSkillCount: number;
}

/** For each child and discipline, the level of the latest promotion. */
export async function listCurrentLevels(
  database: Database,
  childIds: string[],
): Promise<CurrentLevel[]> {
  const { rows } = await sql<CurrentLevel>`
    select current_levels.*, counts.* from (
      select distinct on (child_id, discipline)
        child_id, discipline, levels.id as level_id, levels.name as level_name
      from assessments
      join levels on levels.id = assessments.promoted_to_level_id
      join programs on programs.id = levels.program_id
      where child_id = any(${childIds}::uuid[])
      order by child_id, discipline, sequence desc
    ) current_levels
    cross join lateral (
      select count(*) as skill_count, count(*) filter (where (
        select is_achieved from assessments
        join assessment_skills on assessment_id = assessments.id and skill_id = skills.id
        where assessments.child_id = current_levels.child_id
          and assessments.level_id = current_levels.level_id
        order by sequence desc limit 1
      )) as achieved_skill_count
      from skills
      where skills.level_id = current_levels.level_id and skills.archived_at is null
    ) counts`.execute(database);
  return rows;
}

/** Archived levels too. Within a discipline, a later level is a higher one. */
export function listLevels(database: Database, disciplines: readonly Discipline[]) {
  return database
    .selectFrom('levels')
    .innerJoin('programs', 'programs.id', 'levels.programId')
    .select(['levels.id', 'levels.name', 'programId', 'programs.name as programName', 'discipline'])
    .select(
      sql<boolean>`coalesce(levels.archived_at, programs.archived_at) is not null`.as('isArchived'),
    )
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('skills')
          .select(['skills.id', 'skills.name'])
          .whereRef('levelId', '=', 'levels.id')
          .where('skills.archivedAt', 'is', null)
          .orderBy('skills.order'),
      ).as('skills'),
    )
    .where(sql<boolean>`discipline = any(${disciplines}::discipline[])`)
    .orderBy(sql`array_position(${STREAM_ORDER}::program_stream[], stream)`)
    .orderBy('programs.name')
    .orderBy('programs.id')
    .orderBy('levels.order')
    .execute();
}

export type Level = Awaited<ReturnType<typeof listLevels>>[number];
