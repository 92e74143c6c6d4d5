import type { Context } from '../../context.ts';
import type { UserRole } from '../../database/tables.generated.ts';
import { listAssignments } from './assignment-queries.ts';
import { staffProblems } from './problems.ts';
import { hasOtherActiveAdministrator } from './queries.ts';

interface User {
  id: string;
  role: UserRole;
}

/** The caller holds lockStaffChanges, so two administrators cannot remove each other at once. */
export async function assertNotLastAdministrator({ database }: Context, user: User) {
  if (user.role !== 'admin' || (await hasOtherActiveAdministrator(database, user.id))) return;
  throw staffProblems.create('last_administrator', `user ${user.id} is the last administrator`);
}

export async function assertCanLeaveStaff(context: Context, user: User): Promise<void> {
  await assertNotLastAdministrator(context, user);
  const assignments = await listAssignments(context.database, user.id, context.today);
  if (!assignments[0]) return;
  throw staffProblems.create(
    'staff_has_assignments',
    `user ${user.id} has ${assignments.length} current assignments`,
    { assignmentName: assignments[0].name, assignmentCount: assignments.length },
  );
}
