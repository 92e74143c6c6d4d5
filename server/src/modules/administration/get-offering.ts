import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getAge } from '../../time/dates.ts';
import type { OfferingReference } from '../enrolments/offering.ts';
import { findCamp } from './camp-queries.ts';
import { findClass } from './class-queries.ts';
import { listOfferingEnrolmentRows } from './offering-queries.ts';
import { getOfferingStatus, listOfferingActions } from './offering-state.ts';
import { listClassSessions } from './session-queries.ts';
import { canAssignSubstitute, canCancelSession } from './session-rules.ts';

async function getRosterAndWaitlist({ database, today }: Context, reference: OfferingReference) {
  const rows = await listOfferingEnrolmentRows(database, reference);
  const enrolments = rows.map((row) => ({ ...row, age: getAge(row.dob, today) }));
  return {
    roster: enrolments.filter((enrolment) => enrolment.status !== 'waitlisted'),
    waitlist: enrolments.filter((enrolment) => enrolment.status === 'waitlisted'),
  };
}

export async function getClass(context: Context, classId: string) {
  const { database, today } = context;
  const classRow = requireFound(await findClass(database, classId), 'class');
  const sessions = await listClassSessions(database, classId);
  const isRunning = !classRow.cancelledAt && !classRow.archivedAt;
  return {
    ...classRow,
    ...(await getRosterAndWaitlist(context, { classId })),
    status: getOfferingStatus(classRow, today),
    actions: listOfferingActions(classRow, today),
    sessions: sessions.map((session) => ({
      ...session,
      isCancelled: session.cancelledAt !== null,
      isPast: session.sessionDate < today,
      canCancel: isRunning && canCancelSession(session),
      canSubstitute: isRunning && canAssignSubstitute(session, today),
    })),
  };
}

export async function getCamp(context: Context, campId: string) {
  const camp = requireFound(await findCamp(context.database, campId), 'camp');
  return {
    ...camp,
    ...(await getRosterAndWaitlist(context, { campId })),
    status: getOfferingStatus(camp, context.today),
    actions: listOfferingActions(camp, context.today),
  };
}
