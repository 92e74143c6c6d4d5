import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows } from '../insert-rows.ts';
import { getCyclicItem, type SeededRandom } from '../random.ts';
import { listPastSessionDates } from './attendance.ts';
import type { SeedEnrolment } from './enrolment-plan.ts';
import { hasSameChildAndDiscipline, listPrimaryEnrolments } from './enrolments.ts';
import type { SeedLevel } from './programs.ts';

/** `{name}` is the child's first name and `{skill}` the skill achieved in that session. */
const SKILL_NOTES = {
  water_polo: [
    '{name} read the play really well today and kept talking in defence. Ticked off: {skill}.',
    'Strong legs from {name} right through the session. A few minutes of wall passing at home will help the next step.',
  ],
  swimming: [
    '{name} looked long and relaxed in the water today. Ticked off: {skill}.',
    'Great listening from {name}. We are working on keeping the head still, so please check that the goggles fit well.',
  ],
  diving: [
    'Brave work from {name} today, with much tighter entries. Ticked off: {skill}.',
    '{name} is getting more height from the take-off. Stretching on days off will make the pike easier.',
  ],
};

interface Session {
  enrolment: SeedEnrolment;
  date: string;
}

interface AssessmentPlan {
  session: Session;
  level: SeedLevel;
  promotedToLevel?: SeedLevel;
  skill?: SeedLevel['skills'][number];
  note?: string;
}

/** One skill an assessment, spread evenly so that the last falls in the last session. */
function planSkillAssessments(
  level: SeedLevel,
  sessions: Session[],
  skillCount: number,
): AssessmentPlan[] {
  return level.skills.slice(0, skillCount).map((skill, index) => {
    const session = getCyclicItem(
      sessions,
      Math.ceil(((index + 1) * sessions.length) / skillCount) - 1,
    );
    const { child, seedClass } = session.enrolment;
    const [latestNote, earlierNote] = SKILL_NOTES[seedClass.program.discipline];
    const noteByIndex = { [skillCount - 1]: latestNote, [skillCount - 3]: earlierNote };
    const note = noteByIndex[index]
      ?.replace('{name}', child.firstName)
      .replace('{skill}', skill.name.toLowerCase());
    return { session, level, skill, note };
  });
}

/** `sessions` are one child's past sessions in one discipline, in date order. */
function planAssessments(sessions: Session[], currentSkillCount: number): AssessmentPlan[] {
  const levels = [...new Set(sessions.map(({ enrolment }) => enrolment.level))];
  return levels.flatMap((level, index) => {
    const levelSessions = sessions.filter(({ enrolment }) => enrolment.level === level);
    const session = getCyclicItem(levelSessions, 0);
    const previousLevel = levels[index - 1];
    const { firstName } = session.enrolment.child;
    const promotion = {
      session,
      level: previousLevel ?? level,
      promotedToLevel: level,
      note:
        previousLevel &&
        `${firstName} has every ${previousLevel.name} skill and is ready for ${level.name}. Well done!`,
    };
    const isCurrentLevel = index === levels.length - 1;
    const skillAssessments = isCurrentLevel
      ? planSkillAssessments(level, levelSessions, currentSkillCount)
      : planSkillAssessments(level, levelSessions, level.skills.length).map(
          ({ note, ...plan }) => plan,
        );
    return [promotion, ...skillAssessments];
  });
}

export async function seedAssessments(
  { database, today, timeZone }: Context,
  random: SeededRandom,
  enrolments: SeedEnrolment[],
): Promise<void> {
  const assessments = listPrimaryEnrolments(enrolments)
    .flatMap((primaryEnrolment) => {
      const { child, seedClass, level } = primaryEnrolment;
      const sessions = enrolments
        .filter((enrolment) => hasSameChildAndDiscipline(enrolment, primaryEnrolment))
        .flatMap((enrolment) =>
          listPastSessionDates(enrolment, today).map((date) => ({ enrolment, date })),
        )
        .sort((first, second) => first.date.localeCompare(second.date));
      const skillCount =
        child.historyByClass?.[seedClass.name]?.achievedSkillCount ??
        random.getInteger(1, level.skills.length - 1);
      return planAssessments(sessions, skillCount);
    })
    .map((plan) => ({ ...plan, id: randomUUID() }));

  await insertRows(
    database,
    'assessments',
    assessments.map(({ id, session: { enrolment, date }, level, promotedToLevel, note }) => ({
      id,
      childId: enrolment.child.id,
      levelId: level.id,
      note: note ?? null,
      promotedToLevelId: promotedToLevel?.id ?? null,
      coachId: enrolment.seedClass.coachId,
      createdAt: toVenueInstant(date, enrolment.seedClass.startTime, timeZone),
    })),
  );
  await insertRows(
    database,
    'assessmentSkills',
    assessments.flatMap(({ id, skill }) =>
      skill ? [{ assessmentId: id, skillId: skill.id, isAchieved: true }] : [],
    ),
  );
}
