import type { Context } from '../../context.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { listLevelChanges } from '../progress/assessment-history.ts';
import { listLevels } from '../progress/level-queries.ts';
import { listAssessments } from '../progress/queries.ts';

/** The child's assessments and current level in `discipline`, and the levels that a coach can use. */
export async function loadAssessmentState(
  { database, timeZone }: Context,
  childId: string,
  discipline: Discipline,
) {
  const allLevels = await listLevels(database, [discipline]);
  const allAssessments = await listAssessments(database, childId);
  const assessments = allAssessments.filter((assessment) => assessment.discipline === discipline);
  const currentLevel = listLevelChanges(allLevels, assessments, timeZone).at(-1)?.level;
  const levels = allLevels.filter((level) => !level.isArchived || level === currentLevel);
  return { assessments, currentLevel, levels };
}

export type AssessmentState = Awaited<ReturnType<typeof loadAssessmentState>>;
