import type { Context } from '../../../src/context.ts';
import { formatDateTime } from '../../../src/display-format.ts';
import { OFFER_DURATION_MS } from '../../../src/modules/enrolments/enrolment-states.ts';
import { getOffering } from '../../../src/modules/enrolments/offering-queries.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../../src/time/clock.ts';

const PARENT_EMAIL = 'mei@example.com';
const CLASS_NAME = 'Goalkeeper clinic';

function getChild({ database }: Context, firstName: string) {
  return database
    .selectFrom('children')
    .innerJoin('userProfiles', 'userProfiles.id', 'children.parentId')
    .select(['children.id', 'parentId'])
    .where('email', '=', PARENT_EMAIL)
    .where('firstName', '=', firstName)
    .executeTakeFirstOrThrow();
}

async function getCurrentClassId({ database, today }: Context): Promise<string> {
  const { id } = await database
    .selectFrom('classes')
    .innerJoin('terms', 'terms.id', 'classes.termId')
    .select('classes.id')
    .where('classes.name', '=', CLASS_NAME)
    .where('startDate', '<=', today)
    .where('endDate', '>=', today)
    .executeTakeFirstOrThrow();
  return id;
}

/** The full class gains one spot, which is offered to Maximilian. His sister joins its waitlist. */
export async function seedWaitlist(context: Context): Promise<void> {
  const { database, now, timeZone } = context;
  const classId = await getCurrentClassId(context);
  const { heldCount, waitlistCount } = await getOffering(database, { classId });
  const offeredChild = await getChild(context, 'Maximilian');
  const waitingChild = await getChild(context, 'Alexandria-Rose');
  const offeredAt = addMilliseconds(now, -3 * HOUR_MS);
  const pendingUntil = addMilliseconds(offeredAt, OFFER_DURATION_MS);

  await database
    .updateTable('classes')
    .set({ capacity: heldCount + 1 })
    .where('id', '=', classId)
    .execute();
  const [offer] = await database
    .insertInto('enrolments')
    .values([
      {
        classId,
        childId: offeredChild.id,
        status: 'pending_payment',
        pendingReason: 'waitlist_offer',
        pendingUntil,
        createdAt: addMilliseconds(now, -12 * DAY_MS),
      },
      {
        classId,
        childId: waitingChild.id,
        status: 'waitlisted',
        waitlistPos: waitlistCount + 1,
        createdAt: addMilliseconds(now, -2 * DAY_MS),
      },
    ])
    .returning('id')
    .execute();
  await database
    .insertInto('notifications')
    .values({
      userId: offeredChild.parentId,
      category: 'classes',
      title: 'A spot has opened for Maximilian',
      body: `Accept by ${formatDateTime(pendingUntil, timeZone)} to take the spot in ${CLASS_NAME}.`,
      subjectType: 'enrolment',
      subjectId: offer?.id,
      createdAt: offeredAt,
    })
    .execute();
}
