import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { searchClasses } from '../catalogue/class-search.ts';
import { findSeasonDates } from './competition-queries.ts';

const CLASS_LIMIT = 20;

const IS_WATER_POLO = sql<boolean>`
  program_id = any (array(select id from programs where discipline = 'water_polo'))`;

/**
 * The water polo classes of the terms that overlap the competition's season or follow it: first
 * those that its teams already train in, then up to CLASS_LIMIT others that match `search`.
 */
export async function listTrainingClasses(
  { database }: Context,
  competitionId: string,
  search: string,
) {
  const competition = requireFound(await findSeasonDates(database, competitionId), 'competition');
  const isLinked = sql<boolean>`id = any (array(
    select class_id from team_classes join teams on teams.id = team_id
    where competition_id = ${competitionId}
  ))`;
  const query = { fromDate: competition.startDate, limit: CLASS_LIMIT + 1 };
  const [linkedClasses, otherClasses] = await Promise.all([
    searchClasses(database, { ...query, condition: isLinked, search: '' }).execute(),
    searchClasses(database, {
      ...query,
      condition: sql`${IS_WATER_POLO} and not ${isLinked}`,
      search,
    }).execute(),
  ]);
  return {
    classes: [...linkedClasses, ...otherClasses.slice(0, CLASS_LIMIT)],
    hasMore: otherClasses.length > CLASS_LIMIT,
  };
}
