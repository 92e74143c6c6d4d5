import type { Context, UserContext } from '../../context.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { getAge } from '../../time/dates.ts';
import { findNextLevel } from '../progress/assessment-history.ts';
import {
  listCurrentLevels,
  listLevels,
  type CurrentLevel,
  type Level,
} from '../progress/level-queries.ts';
import { isAdminOrCoach, requireCamp, requireSession } from './access.ts';
import { listCampChildren, listClassSessions, listSessionChildren } from './roster-queries.ts';

function isReadyForPromotion(
  { levelId, skillCount, achievedSkillCount }: CurrentLevel,
  levels: Level[],
) {
  return (
    skillCount > 0 &&
    achievedSkillCount === skillCount &&
    findNextLevel(levels, levelId) !== undefined
  );
}

async function addProgress<Child extends { id: string; dob: string }>(
  { database, today }: Context,
  children: Child[],
  discipline: Discipline,
) {
  const [currentLevels, levels] = await Promise.all([
    listCurrentLevels(
      database,
      children.map(({ id }) => id),
    ),
    listLevels(database, [discipline]),
  ]);
  return children.map((child) => {
    const level =
      currentLevels.find((row) => row.childId === child.id && row.discipline === discipline) ??
      null;
    return {
      ...child,
      age: getAge(child.dob, today),
      level,
      isReadyForPromotion: level !== null && isReadyForPromotion(level, levels),
    };
  });
}

export async function getSessionRoster(context: UserContext, sessionId: string) {
  const { database, user } = context;
  const session = await requireSession(context, sessionId);
  const [children, sessions] = await Promise.all([
    listSessionChildren(database, session),
    listClassSessions(database, session.classId),
  ]);
  const canManageClass = isAdminOrCoach(user, session.coachId);
  return {
    ...session,
    canSendNotice: canManageClass,
    sessions: sessions.filter(
      ({ substituteCoachId }) => canManageClass || substituteCoachId === user.id,
    ),
    children: await addProgress(context, children, session.discipline),
  };
}

export async function getCampRoster(context: UserContext, campId: string) {
  const camp = await requireCamp(context, campId);
  const children = await listCampChildren(context.database, camp);
  return { ...camp, children: await addProgress(context, children, camp.discipline) };
}
