import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import type { Level } from '../progress/level-queries.ts';
import { listSkillProgress } from '../progress/assessment-history.ts';
import { assertCanAssess } from './access.ts';
import { loadAssessmentState, type AssessmentState } from './assessment-state.ts';
import { findLevelDiscipline, insertAssessment, lockChild } from './child-queries.ts';
import { notifyLevelChange } from './notify-level-change.ts';
import { coachingProblems } from './problems.ts';
import type { AssessmentInput } from './schemas.ts';

function requireLevel(
  { levels }: AssessmentState,
  field: 'levelId' | 'promotedToLevelId',
  levelId: string,
): Level {
  const level = levels.find(({ id }) => id === levelId);
  if (level) return level;
  throw coachingProblems.createForField(
    field,
    'assessment_level_unavailable',
    `${field} ${levelId} is archived or belongs to another discipline`,
  );
}

/** Refuses a form that was opened before another coach changed the child's level. */
function assertLevelIsCurrent({ currentLevel }: AssessmentState, levelId: string): void {
  if (!currentLevel || currentLevel.id === levelId) return;
  throw coachingProblems.create(
    'assessment_level_outdated',
    `levelId ${levelId} is not the current level ${currentLevel.id}`,
    { levelName: currentLevel.name },
  );
}

/** The first placement counts as a promotion. */
function findNewLevel(state: AssessmentState, level: Level, promotedToLevelId: string | null) {
  const newLevel = promotedToLevelId
    ? requireLevel(state, 'promotedToLevelId', promotedToLevelId)
    : level;
  return newLevel === state.currentLevel ? undefined : newLevel;
}

/** Leaves out the skills whose state is unchanged, so that they keep their achieved dates. */
function listSkillChanges(
  currentSkills: ReturnType<typeof listSkillProgress>,
  input: AssessmentInput,
) {
  const unknownSkill = input.skills.find(
    ({ skillId }) => !currentSkills.some(({ id }) => id === skillId),
  );
  if (unknownSkill) {
    throw coachingProblems.createForField(
      'skills',
      'assessment_skill_unknown',
      `skillId ${unknownSkill.skillId} is not a skill of level ${input.levelId}`,
    );
  }
  return currentSkills.flatMap(({ id, achievedDate }) => {
    const change = input.skills.findLast(({ skillId }) => skillId === id);
    return change && change.isAchieved !== (achievedDate !== null) ? change : [];
  });
}

export function recordAssessment(
  context: UserContext,
  childId: string,
  input: AssessmentInput,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, user, now, timeZone } = context;
    const { discipline } = requireFound(
      await findLevelDiscipline(database, input.levelId),
      'level',
    );
    await assertCanAssess(context, childId, discipline);
    const child = requireFound(await lockChild(database, childId), 'child');

    const state = await loadAssessmentState(context, childId, discipline);
    if (state.assessments.some(({ id }) => id === input.id)) return;
    assertLevelIsCurrent(state, input.levelId);
    const level = requireLevel(state, 'levelId', input.levelId);
    const newLevel = findNewLevel(state, level, input.promotedToLevelId);
    const skillChanges = listSkillChanges(
      listSkillProgress(level, state.assessments, timeZone),
      input,
    );
    if (!newLevel && input.skills.length === 0 && input.note === '') {
      throw coachingProblems.create(
        'assessment_empty',
        'assessment has no skills, note or new level',
      );
    }

    const assessment = {
      id: input.id,
      childId,
      levelId: level.id,
      note: input.note || null,
      promotedToLevelId: newLevel?.id,
      coachId: user.id,
      createdAt: now,
    };
    const isInserted = await insertAssessment(database, assessment, skillChanges);
    if (isInserted && newLevel) await notifyLevelChange(context, child, newLevel, state);
  });
}
