import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { addDays, getWeekday, listWeeklyDates } from '../../../src/time/dates.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import type { StaffIds } from './accounts.ts';
import type { SeedLevel, SeedProgram, SeedPrograms } from './programs.ts';
import type { SeedTerm } from './terms.ts';
import { TIMETABLE, type ClassDefinition } from './timetable.ts';

export interface SeedClass extends ClassDefinition {
  id: string;
  term: SeedTerm;
  program: SeedProgram;
  level: SeedLevel;
  coachId: string;
  weekday: number;
  sessions: { id: string; sessionDate: string }[];
}

/** Sam takes the next session of this class in place of its coach. */
const SUBSTITUTED_CLASS_NAME = 'Goalkeeper clinic';

function getLevel(program: SeedProgram, levelName: string): SeedLevel {
  const level = program.levels.find(({ name }) => name === levelName);
  if (!level) throw new Error(`program "${program.name}" has no level "${levelName}"`);
  return level;
}

function toClassRow(seedClass: SeedClass): NewRow<'classes'> {
  const { id, name, coachId, weekday, startTime, durationMin, capacity } = seedClass;
  const { pricePerSessionCents, minAge, maxAge, program, level, term } = seedClass;
  return {
    id,
    name,
    programId: program.id,
    levelId: level.id,
    termId: term.id,
    coachId,
    weekday,
    startTime,
    durationMin,
    capacity,
    pricePerSessionCents,
    minAge,
    maxAge,
  };
}

export async function seedClasses(
  { database, today }: Context,
  { terms, programs, staffIds }: { terms: SeedTerm[]; programs: SeedPrograms; staffIds: StaffIds },
): Promise<SeedClass[]> {
  const classes = terms.flatMap((term) =>
    TIMETABLE.map((definition): SeedClass => {
      const program = programs[definition.programKey];
      const weekday = getWeekday(addDays(today, definition.dayOffset));
      return {
        ...definition,
        id: randomUUID(),
        term,
        program,
        level: getLevel(program, definition.levelName),
        coachId: staffIds[definition.coachKey],
        weekday,
        sessions: listWeeklyDates(term.startDate, term.endDate, weekday)
          .filter((sessionDate) => !term.closureDates.includes(sessionDate))
          .map((sessionDate) => ({ id: randomUUID(), sessionDate })),
      };
    }),
  );
  const substitutedSession = classes
    .filter(({ name }) => name === SUBSTITUTED_CLASS_NAME)
    .flatMap(({ sessions }) => sessions)
    .find(({ sessionDate }) => sessionDate > today);

  await insertRows(database, 'classes', classes.map(toClassRow));
  await insertRows(
    database,
    'classSessions',
    classes.flatMap(({ id: classId, sessions }) =>
      sessions.map((session) => ({
        ...session,
        classId,
        substituteCoachId: session === substitutedSession ? staffIds.sam : null,
      })),
    ),
  );
  return classes;
}
