import type { Context } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { listCampRows } from './camp-queries.ts';
import type { CampListQuery } from './camp-schemas.ts';
import { listClassRows } from './class-queries.ts';
import type { ClassListQuery } from './class-schemas.ts';
import { getOfferingStatus } from './offering-state.ts';

export async function listClasses({ database, today }: Context, query: ClassListQuery) {
  const rows = await listClassRows(database, query, today);
  const classes = rows.map((row) => ({ ...row, status: getOfferingStatus(row, today) }));
  return createPage(classes, query.limit);
}

export async function listCamps({ database, today }: Context, query: CampListQuery) {
  const rows = await listCampRows(database, query);
  const camps = rows.map((row) => ({ ...row, status: getOfferingStatus(row, today) }));
  return createPage(camps, query.limit);
}
