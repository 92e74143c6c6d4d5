import type { Context } from '../../context.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { Level } from '../progress/level-queries.ts';
import type { AssessmentState } from './assessment-state.ts';

const DISCIPLINE_NAMES = { water_polo: 'water polo', swimming: 'swimming', diving: 'diving' };

function createMessage(
  firstName: string,
  newLevel: Level,
  { currentLevel, levels }: AssessmentState,
) {
  const disciplineName = DISCIPLINE_NAMES[newLevel.discipline];
  if (!currentLevel) {
    return {
      title: `${firstName} is starting at ${newLevel.name}`,
      body: `See the ${disciplineName} skills ${firstName} is working on, and classes at this level.`,
    };
  }
  if (levels.indexOf(newLevel) < levels.indexOf(currentLevel)) {
    return {
      title: `${firstName}'s level is now ${newLevel.name}`,
      body: `The coach has updated ${firstName}'s ${disciplineName} level. Their class stays the same.`,
    };
  }
  return {
    title: `${firstName} moved up to ${newLevel.name}!`,
    body: `${firstName} keeps their ${disciplineName} class for now. See the new skills and classes at this level.`,
  };
}

/** `previousState` is the state before the assessment. */
export function notifyLevelChange(
  context: Context,
  child: { id: string; parentId: string; firstName: string },
  newLevel: Level,
  previousState: AssessmentState,
): Promise<void> {
  return createNotifications(context, [
    {
      userId: child.parentId,
      category: 'classes',
      subject: { type: 'child', id: child.id },
      ...createMessage(child.firstName, newLevel, previousState),
    },
  ]);
}
