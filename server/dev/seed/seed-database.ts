import type { Context } from '../../src/context.ts';
import { seedFailedDebit } from './enrolment-states/failed-debit.ts';
import { seedWaitlist } from './enrolment-states/waitlist.ts';
import { seedNews } from './news/seed-news.ts';
import { seedSchool } from './school/seed-school.ts';
import { seedWaterPolo } from './water-polo/seed-water-polo.ts';

/** Fills an empty database with a school whose dates are relative to `context.today`. */
export async function seedDatabase(context: Context): Promise<void> {
  await seedSchool(context);
  await seedFailedDebit(context);
  await seedWaitlist(context);
  await seedNews(context);
  await seedWaterPolo(context);
}
