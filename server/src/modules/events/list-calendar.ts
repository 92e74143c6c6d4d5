import type { UserContext } from '../../context.ts';
import { listCalendarEntries } from './calendar-queries.ts';
import type { CalendarQuery } from './schemas.ts';

export async function listCalendar(context: UserContext, query: CalendarQuery) {
  const rows = await listCalendarEntries(context, {
    ...query,
    limit: query.limit + 1,
    includesMatches: true,
  });
  const items = rows.slice(0, query.limit);
  return { items, nextCursor: rows.length > query.limit ? (items.at(-1)?.sortKey ?? null) : null };
}
