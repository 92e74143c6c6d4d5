import { listWeeklyDates } from '../../src/time/dates.ts';
import type { FactoryTarget, Overrides } from './factory.ts';
import { createCoach } from './users.ts';

export function createProgram({ database }: FactoryTarget, overrides: Overrides<'programs'> = {}) {
  return database
    .insertInto('programs')
    .values({
      discipline: 'water_polo',
      name: 'Inter-school water polo',
      stream: 'interschool',
      isTaxable: true,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createLevel(
  { database }: FactoryTarget,
  program: { id: string },
  overrides: Overrides<'levels'> = {},
  skillNames = ['Lob shot', 'Draw a foul'],
) {
  const level = await database
    .insertInto('levels')
    .values({ programId: program.id, order: 1, name: 'Junior', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const skills = await database
    .insertInto('skills')
    .values(skillNames.map((name, index) => ({ levelId: level.id, order: index + 1, name })))
    .returningAll()
    .execute();
  return { ...level, skills };
}

/** 2 February to 6 April 2027: ten Tuesdays. */
export function createTerm({ database }: FactoryTarget, overrides: Overrides<'terms'> = {}) {
  return database
    .insertInto('terms')
    .values({ name: 'Term 1, 2027', startDate: '2027-02-02', endDate: '2027-04-06', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Tuesdays at 16:00 for 2500 cents a session, with its sessions. Creates what it refers to. */
export async function createClass(target: FactoryTarget, overrides: Overrides<'classes'> = {}) {
  const { database } = target;
  const classRow = await database
    .insertInto('classes')
    .values({
      name: '15A Girls squad',
      weekday: 2,
      startTime: '16:00',
      durationMin: 60,
      capacity: 12,
      pricePerSessionCents: 2500,
      minAge: 5,
      maxAge: 18,
      ...overrides,
      programId: overrides.programId ?? (await createProgram(target)).id,
      termId: overrides.termId ?? (await createTerm(target)).id,
      coachId: overrides.coachId ?? (await createCoach(target)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const term = await database
    .selectFrom('terms')
    .selectAll()
    .where('id', '=', classRow.termId)
    .executeTakeFirstOrThrow();
  const sessionDates = listWeeklyDates(term.startDate, term.endDate, classRow.weekday);
  const sessions = await database
    .insertInto('classSessions')
    .values(sessionDates.map((sessionDate) => ({ classId: classRow.id, sessionDate })))
    .returningAll()
    .execute();
  return { ...classRow, sessions };
}

export async function createCamp(target: FactoryTarget, overrides: Overrides<'camps'> = {}) {
  return target.database
    .insertInto('camps')
    .values({
      title: 'Water polo camp',
      startDate: '2027-04-12',
      endDate: '2027-04-14',
      startTime: '09:00',
      endTime: '15:00',
      priceCents: 24_000,
      capacity: 20,
      ...overrides,
      programId: overrides.programId ?? (await createProgram(target)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
