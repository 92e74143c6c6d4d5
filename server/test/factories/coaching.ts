import { createClass, createLevel, createProgram } from './catalogue.ts';
import { createEnrolment } from './enrolments.ts';
import type { FactoryTarget, Overrides } from './factory.ts';
import { createCoach, createFamily } from './users.ts';

/** A water polo class at the lower of two levels, with its coach and one child who has no level. */
export async function createCoachedClass(
  target: FactoryTarget,
  childOverrides?: Overrides<'children'>,
) {
  const coach = await createCoach(target);
  const program = await createProgram(target);
  const junior = await createLevel(target, program);
  const intermediate = await createLevel(target, program, { name: 'Intermediate', order: 2 }, [
    'Shot blocking',
    'Penalties',
  ]);
  const classRow = await createClass(target, {
    programId: program.id,
    levelId: junior.id,
    coachId: coach.id,
  });
  const { parent, child } = await createFamily(target, childOverrides);
  const enrolment = await createEnrolment(target, { childId: child.id, classId: classRow.id });
  return { coach, program, junior, intermediate, classRow, parent, child, enrolment };
}

/** Sets the child's current level, with no notification. */
export function createPromotion(
  { database, clock }: FactoryTarget,
  child: { id: string },
  level: { id: string },
  overrides: Overrides<'assessments'> = {},
) {
  return database
    .insertInto('assessments')
    .values({
      childId: child.id,
      levelId: level.id,
      promotedToLevelId: level.id,
      createdAt: clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function assignSubstitute(
  { database }: FactoryTarget,
  session: { id: string },
  coach: { id: string },
): Promise<void> {
  await database
    .updateTable('classSessions')
    .set({ substituteCoachId: coach.id })
    .where('id', '=', session.id)
    .execute();
}
