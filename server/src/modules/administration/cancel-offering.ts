import { runInTransaction, type UserContext } from '../../context.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { cancelOfferingEnrolments } from '../enrolments/cancel-offering-enrolments.ts';
import { getFirstUnstartedDate } from '../enrolments/offering.ts';
import { updateCampRow } from './camp-queries.ts';
import { notifyCoach } from './change-notifications.ts';
import { updateClassRow } from './class-queries.ts';
import { lockCamp, lockClass, assertNotCancelled } from './offering-guards.ts';
import type { OfferingRow } from './offering-state.ts';
import { administrationProblems } from './problems.ts';
import { cancelSessionsFrom } from './session-queries.ts';

function assertCancellable(offering: OfferingRow, today: string): void {
  assertNotCancelled(offering);
  if (offering.endDate >= today) return;
  const detail = `class or camp ended on ${offering.endDate}`;
  throw administrationProblems.create('offering_already_ended', detail);
}

export function cancelClass(context: UserContext, classId: string, reason: string) {
  return runInTransaction(context, async (context) => {
    const { database, now, today } = context;
    const classRow = await lockClass(context, classId);
    assertCancellable(classRow, today);

    await updateClassRow(database, classId, { cancelledAt: now });
    await cancelOfferingEnrolments(context, { classId });
    await cancelSessionsFrom(database, classId, getFirstUnstartedDate(context, classRow), now);
    await notifyCoach(context, classRow.coachId, {
      title: `${classRow.name} is cancelled`,
      body: reason,
    });
    await recordAuditEntry(context, {
      action: 'cancel_class',
      subjectId: classId,
      summary: `Cancelled ${classRow.name}, ${classRow.termName}`,
      reason,
    });
  });
}

export function cancelCamp(context: UserContext, campId: string, reason: string) {
  return runInTransaction(context, async (context) => {
    const camp = await lockCamp(context, campId);
    assertCancellable(camp, context.today);

    await updateCampRow(context.database, campId, { cancelledAt: context.now });
    await cancelOfferingEnrolments(context, { campId });
    await notifyCoach(context, camp.coachId, { title: `${camp.title} is cancelled`, body: reason });
    await recordAuditEntry(context, {
      action: 'cancel_camp',
      subjectId: campId,
      summary: `Cancelled ${camp.title}`,
      reason,
    });
  });
}
