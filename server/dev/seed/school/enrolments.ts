import type { Context } from '../../../src/context.ts';
import { addDays } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import type { SeededRandom } from '../random.ts';
import type { SeedChild } from './accounts.ts';
import type { SeedClass } from './classes.ts';
import { EnrolmentPlan, type SeedEnrolment } from './enrolment-plan.ts';

const WAITLIST_LENGTH = 2;
const NEXT_TERM_ENROLMENT_PROBABILITY = 0.3;
const TERMS_PER_LEVEL = { water_polo: 5, swimming: 3, diving: 3 };
/** A child with earlier levels reached the current one this many terms ago. */
const PAST_TERMS_AT_CURRENT_LEVEL = 1;

/** Children without a fixed history who fit `seedClass`; those with the fewest classes first. */
function listCandidates(plan: EnrolmentPlan, children: SeedChild[], seedClass: SeedClass) {
  const hasOtherLevel = (child: SeedChild) =>
    plan
      .listClasses(child)
      .some(
        ({ program, level }) =>
          program.discipline === seedClass.program.discipline && level !== seedClass.level,
      );
  return children
    .filter(
      (child) =>
        !child.historyByClass && plan.isEligible(child, seedClass) && !hasOtherLevel(child),
    )
    .sort((first, second) => plan.listClasses(first).length - plan.listClasses(second).length);
}

function fillClass(
  plan: EnrolmentPlan,
  children: SeedChild[],
  seedClass: SeedClass,
  today: string,
) {
  for (const child of children.filter(({ historyByClass }) => historyByClass?.[seedClass.name])) {
    // The day after the class's previous session.
    const lateStartDate = addDays(today, seedClass.dayOffset - 6);
    plan.addEnrolment(child, seedClass, child.isNew ? { startDate: lateStartDate } : {});
  }
  const missingCount = seedClass.enrolledCount - plan.countEnrolments(seedClass);
  for (const child of listCandidates(plan, children, seedClass).slice(0, missingCount)) {
    plan.addEnrolment(child, seedClass);
  }
}

/** Goes back one term at a time, and stops at the first term in which no class fits the child. */
function addPastEnrolments(
  plan: EnrolmentPlan,
  classes: SeedClass[],
  { child, seedClass: { program, level: currentLevel } }: SeedEnrolment,
  pastTermCount: number,
): void {
  for (let termsAgo = 1; termsAgo <= pastTermCount; termsAgo += 1) {
    const levelsAgo = Math.ceil(
      (termsAgo - PAST_TERMS_AT_CURRENT_LEVEL) / TERMS_PER_LEVEL[program.discipline],
    );
    const level = program.levels[Math.max(0, program.levels.indexOf(currentLevel) - levelsAgo)];
    const options = classes.filter(
      (option) =>
        option.term.offset === -termsAgo &&
        option.program === program &&
        plan.canEnrol(child, option),
    );
    const pastClass = options.find((option) => option.level === level) ?? options.at(-1);
    if (!level || !pastClass) return;
    plan.addEnrolment(child, pastClass, { level });
  }
}

/** The first enrolment of each child in each discipline. */
export function listPrimaryEnrolments(enrolments: SeedEnrolment[]): SeedEnrolment[] {
  const currentEnrolments = enrolments.filter(({ seedClass }) => seedClass.term.offset === 0);
  return currentEnrolments.filter(
    (enrolment) =>
      currentEnrolments.find((other) => hasSameChildAndDiscipline(enrolment, other)) === enrolment,
  );
}

export function hasSameChildAndDiscipline(first: SeedEnrolment, second: SeedEnrolment): boolean {
  return (
    first.child === second.child &&
    first.seedClass.program.discipline === second.seedClass.program.discipline
  );
}

/** When the parent enrolled: before the term, or on the day of a late start. */
export function getEnrolmentInstant(
  { today, timeZone }: Context,
  { seedClass, startDate }: SeedEnrolment,
): Date {
  if (seedClass.term.offset > 0) return toVenueInstant(addDays(today, -2), '20:00', timeZone);
  const isLateStart = startDate > seedClass.term.startDate;
  return toVenueInstant(isLateStart ? startDate : addDays(startDate, -14), '00:00', timeZone);
}

function buildWaitlistRows(
  context: Context,
  plan: EnrolmentPlan,
  children: SeedChild[],
  fullClass: SeedClass,
): NewRow<'enrolments'>[] {
  return listCandidates(plan, children, fullClass)
    .slice(0, WAITLIST_LENGTH)
    .map((child, index) => ({
      childId: child.id,
      classId: fullClass.id,
      status: 'waitlisted',
      waitlistPos: index + 1,
      createdAt: toVenueInstant(addDays(context.today, index - 10), '19:30', context.timeZone),
    }));
}

export async function seedClassEnrolments(
  context: Context,
  random: SeededRandom,
  { children, classes }: { children: SeedChild[]; classes: SeedClass[] },
): Promise<SeedEnrolment[]> {
  const plan = new EnrolmentPlan();
  const currentClasses = classes.filter(({ term }) => term.offset === 0);
  for (const seedClass of currentClasses) {
    fillClass(plan, random.shuffleItems(children), seedClass, context.today);
  }
  const waitlistRows = currentClasses
    .filter((seedClass) => plan.countEnrolments(seedClass) === seedClass.capacity)
    .flatMap((fullClass) => buildWaitlistRows(context, plan, children, fullClass));

  for (const enrolment of listPrimaryEnrolments(plan.enrolments)) {
    const { child, seedClass } = enrolment;
    const history = child.historyByClass?.[seedClass.name];
    addPastEnrolments(plan, classes, enrolment, history?.pastTermCount ?? random.getInteger(0, 5));

    const nextClass = classes.find(
      ({ term, name }) => term.offset === 1 && name === seedClass.name,
    );
    const isReturning = !history && random.getBoolean(NEXT_TERM_ENROLMENT_PROBABILITY);
    if (isReturning && nextClass && plan.canEnrol(child, nextClass))
      plan.addEnrolment(child, nextClass);
  }

  const rows = plan.enrolments.map((enrolment): NewRow<'enrolments'> => ({
    id: enrolment.id,
    childId: enrolment.child.id,
    classId: enrolment.seedClass.id,
    status: enrolment.seedClass.term.offset < 0 ? 'completed' : 'active',
    startDate: enrolment.startDate,
    createdAt: getEnrolmentInstant(context, enrolment),
  }));
  await insertRows(context.database, 'enrolments', rows);
  await insertRows(context.database, 'enrolments', waitlistRows);
  return plan.enrolments;
}
