import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { getWeekNumber } from './term-calendar.ts';
import { listTermRows } from './term-queries.ts';
import type { adminTermSchema } from './term-schemas.ts';

type AdminTerm = z.input<typeof adminTermSchema>;

function getTermStatus(
  term: { startDate: string; endDate: string; archivedAt: Date | null },
  today: string,
): AdminTerm['status'] {
  if (term.archivedAt) return 'archived';
  if (term.endDate < today) return 'finished';
  return term.startDate > today ? 'upcoming' : 'current';
}

export async function listTerms({ database, today }: Context): Promise<AdminTerm[]> {
  const terms = await listTermRows(database);
  return terms.map((term) => ({
    ...term,
    weekCount: getWeekNumber(term.startDate, term.endDate),
    status: getTermStatus(term, today),
  }));
}
