import type { UserContext } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import { getAvailability } from './availability.ts';
import { findCampRow, listCampRows } from './camp-queries.ts';
import { getChildDob } from './get-child-dob.ts';
import type { CampQuery } from './schemas.ts';

type CampRow = Awaited<ReturnType<typeof listCampRows>>[number];

function toCamp(row: CampRow, today: string) {
  const isCancelled = row.cancelledAt !== null;
  const isClosed = row.isClosed || isCancelled || row.archivedAt !== null || row.startDate < today;
  return { ...row, isCancelled, availability: getAvailability(row, isClosed) };
}

export async function listCamps(context: UserContext, query: CampQuery) {
  const { database, user, today } = context;
  const dob = await getChildDob(context, query.childId);
  const rows = await listCampRows(database, user.id, { ...query, today, dob });
  return createPage(
    rows.map((row) => toCamp(row, today)),
    query.limit,
  );
}

export async function getCamp({ database, user, today }: UserContext, campId: string) {
  return toCamp(requireFound(await findCampRow(database, user.id, campId), 'camp'), today);
}
