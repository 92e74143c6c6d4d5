import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { findConsoleTerm, getFailedPaymentTotals, getRecordCounts } from './console-queries.ts';
import type { consoleSummarySchema } from './console-schemas.ts';
import { getWeekNumber } from './term-calendar.ts';
import { selectTermTotals } from './term-totals.ts';

type ConsoleSummary = z.input<typeof consoleSummarySchema>;
type RecordCounts = Awaited<ReturnType<typeof getRecordCounts>>;

/** The first class ends the set-up. An administrator can coach it, so no coach is needed then. */
function listMissingSetupSteps(counts: RecordCounts): ConsoleSummary['missingSetupSteps'] {
  const steps = [
    { name: 'settings', isDone: counts.hasSettings },
    { name: 'term', isDone: counts.hasClass || counts.terms > 0 },
    { name: 'program', isDone: counts.hasClass || counts.programs > 0 },
    { name: 'coach', isDone: counts.hasClass || counts.hasCoach },
    { name: 'class', isDone: counts.hasClass },
  ] as const;
  return steps.filter((step) => !step.isDone).map((step) => step.name);
}

async function getTermSummary({ database, today }: Context): Promise<ConsoleSummary['term']> {
  const term = await findConsoleTerm(database, today);
  if (!term) return null;
  const totals = await selectTermTotals(database, term.id).executeTakeFirstOrThrow();
  const { heldCount, capacity } = totals;
  const hasEnded = term.endDate < today;
  return {
    ...term,
    ...totals,
    hasEnded,
    weekNumber: hasEnded || today < term.startDate ? null : getWeekNumber(term.startDate, today),
    weekCount: getWeekNumber(term.startDate, term.endDate),
    percentFull: capacity > 0 ? Math.round((100 * heldCount) / capacity) : null,
  };
}

export async function getConsoleSummary(context: Context): Promise<ConsoleSummary> {
  const { database, now, today } = context;
  const [term, failedPayments, counts] = await Promise.all([
    getTermSummary(context),
    getFailedPaymentTotals(database),
    getRecordCounts(database, now, today),
  ]);
  return {
    term,
    failedPayments,
    counts,
    lastPostAt: counts.lastPostAt,
    missingSetupSteps: listMissingSetupSteps(counts),
  };
}
