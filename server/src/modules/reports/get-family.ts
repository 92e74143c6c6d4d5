import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getAge } from '../../time/dates.ts';
import { listLiveEnrolmentRows } from './enrolment-queries.ts';
import { findFamily } from './family-queries.ts';

export async function getFamily({ database, today }: Context, parentId: string) {
  const family = requireFound(await findFamily(database, parentId), 'family');
  return {
    ...family,
    children: family.children.map((child) => ({ ...child, age: getAge(child.dob, today) })),
    enrolments: await listLiveEnrolmentRows(database, parentId),
  };
}
