import type { Context } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { countStaff, listStaffRows } from './queries.ts';
import type { StaffListQuery } from './schemas.ts';

export async function listStaff({ database }: Context, query: StaffListQuery) {
  const [rows, counts] = await Promise.all([listStaffRows(database, query), countStaff(database)]);
  return { ...createPage(rows, query.limit), counts };
}
