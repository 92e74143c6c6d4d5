import type { UserContext } from '../../context.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { toChildResponse } from '../children/get-child.ts';
import { findNextLevel, listNotes, listSkillProgress } from '../progress/assessment-history.ts';
import { assertCanAssess } from './access.ts';
import { loadAssessmentState } from './assessment-state.ts';
import { findChild } from './child-queries.ts';

export async function getAssessmentForm(
  context: UserContext,
  childId: string,
  discipline: Discipline,
) {
  const { database, today, timeZone } = context;
  await assertCanAssess(context, childId, discipline);
  const child = requireFound(await findChild(database, childId), 'child');
  const { assessments, currentLevel, levels } = await loadAssessmentState(
    context,
    childId,
    discipline,
  );
  const nextLevel = currentLevel && findNextLevel(levels, currentLevel.id);
  return {
    child: toChildResponse(child, today),
    currentLevelId: currentLevel?.id ?? null,
    nextLevelId: nextLevel?.id ?? null,
    levels: levels.map((level) => ({
      ...level,
      skills: listSkillProgress(level, assessments, timeZone),
    })),
    notes: listNotes(assessments, timeZone),
  };
}
