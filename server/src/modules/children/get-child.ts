import type { Selectable } from 'kysely';
import type { UserContext } from '../../context.ts';
import type { Children } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { getAge } from '../../time/dates.ts';
import { findOwnChild } from './queries.ts';

export async function requireOwnChild({ database, user }: UserContext, childId: string) {
  return requireFound(await findOwnChild(database, user.id, childId), 'child');
}

export function toChildResponse({ medicalNotes, ...child }: Selectable<Children>, today: string) {
  return { ...child, age: getAge(child.dob, today), hasMedicalNotes: medicalNotes !== null };
}

export async function getChild(context: UserContext, childId: string) {
  return toChildResponse(await requireOwnChild(context, childId), context.today);
}
