import type { Context } from '../../../src/context.ts';
import { SeededRandom } from '../random.ts';
import { seedAccounts } from './accounts.ts';
import { seedAssessments } from './assessments.ts';
import { seedAttendance } from './attendance.ts';
import { seedBilling } from './billing.ts';
import { seedCamps } from './camps.ts';
import { seedClasses } from './classes.ts';
import { seedClassEnrolments } from './enrolments.ts';
import { seedPrograms } from './programs.ts';
import { seedSettings } from './settings.ts';
import { seedTerms } from './terms.ts';

/** The base data that the other seeds find by query: people, catalogue, enrolments and progress. */
export async function seedSchool(context: Context): Promise<void> {
  const random = new SeededRandom(1);

  await seedSettings(context);
  const terms = await seedTerms(context);
  const programs = await seedPrograms(context);
  const { staffIds, children } = await seedAccounts(context, random);
  const classes = await seedClasses(context, { terms, programs, staffIds });
  const enrolments = await seedClassEnrolments(context, random, { children, classes });
  const campBookings = await seedCamps(context, random, { programs, staffIds, children });
  await seedBilling(context, { children, enrolments, campBookings });
  await seedAttendance(context, random, enrolments);
  await seedAssessments(context, random, enrolments);
}
