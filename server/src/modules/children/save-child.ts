import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getAge } from '../../time/dates.ts';
import { lockAccount } from '../auth/queries.ts';
import { requireOwnChild, toChildResponse } from './get-child.ts';
import { childProblems } from './problems.ts';
import { findIdenticalChild, insertChild, updateChildRow } from './queries.ts';
import type { ChildInput } from './schemas.ts';

const MIN_AGE = 2;
const MAX_AGE = 19;

function assertAgeInRange(dob: string, today: string): void {
  const age = getAge(dob, today);
  if (age >= MIN_AGE && age <= MAX_AGE) return;
  throw childProblems.createForField(
    'dob',
    'child_age_out_of_range',
    `dob must give an age from ${MIN_AGE} to ${MAX_AGE} on ${today}`,
    { minAge: MIN_AGE, maxAge: MAX_AGE },
  );
}

function toColumns({ medicalNotes, ...columns }: ChildInput) {
  return { ...columns, medicalNotes: medicalNotes === '' ? null : medicalNotes };
}

/** Refuses a duplicate, so that repeating a request that timed out adds one child. */
export function createChild(context: UserContext, input: ChildInput) {
  assertAgeInRange(input.dob, context.today);
  return runInTransaction(context, async ({ database, user, now, today }) => {
    requireFound(await lockAccount(database, user.id), 'account');
    if (await findIdenticalChild(database, user.id, input)) {
      const detail = 'parent already has a child with this firstName, lastName and dob';
      throw childProblems.createForField('firstName', 'child_already_added', detail);
    }
    const values = { ...toColumns(input), parentId: user.id, createdAt: now };
    return toChildResponse(await insertChild(database, values), today);
  });
}

export async function updateChild(context: UserContext, childId: string, input: ChildInput) {
  const { database, now, today } = context;
  const child = await requireOwnChild(context, childId);
  if (input.dob !== child.dob) assertAgeInRange(input.dob, today);
  const updatedChild = await updateChildRow(database, childId, toColumns(input), now);
  return toChildResponse(requireFound(updatedChild, 'child'), today);
}
