import { z } from 'zod';
import { httpProblems } from '../../http/problem.ts';
import { addDays } from '../../time/dates.ts';
import { administrationProblems } from './problems.ts';

/** An option of zod's `refine`: a comparison runs once `fields` are valid, whatever the others are. */
export function runWhenValid(...fields: string[]) {
  const isAboutOtherField = ({ path = [] }: z.core.$ZodRawIssue) =>
    path.length > 0 && !fields.includes(String(path[0]));
  return { when: ({ issues }: z.core.ParsePayload) => issues.every(isAboutOtherField) };
}

/** A null bound is no bound. */
export const ageRangeCheck = z.refine<{ minAge: number | null; maxAge: number | null }>(
  ({ minAge, maxAge }) => minAge === null || maxAge === null || minAge <= maxAge,
  {
    ...administrationProblems.createIssue(
      'min_age_above_max_age',
      'minAge is above maxAge',
      'minAge',
    ),
    ...runWhenValid('minAge', 'maxAge'),
  },
);

export function createDateRangeChecks(maxDayCount: number) {
  type DateRange = { startDate: string; endDate: string };
  const lengthDetail = `startDate to endDate is more than ${maxDayCount} days`;
  return [
    z.refine<DateRange>(({ startDate, endDate }) => endDate >= startDate, {
      ...httpProblems.createIssue('end_before_start', 'endDate is before startDate', 'endDate'),
      ...runWhenValid('startDate', 'endDate'),
    }),
    z.refine<DateRange>(({ startDate, endDate }) => endDate < addDays(startDate, maxDayCount), {
      ...administrationProblems.createIssue('date_range_too_long', lengthDetail, 'endDate'),
      ...runWhenValid('startDate', 'endDate'),
    }),
  ];
}
