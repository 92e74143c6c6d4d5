import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { formatDate, formatTime, formatWeekday } from '../../display-format.ts';
import { isOverlapping } from '../enrolments/eligibility.ts';
import { getOffering } from '../enrolments/offering-queries.ts';
import type { Offering, OfferingReference } from '../enrolments/offering.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { listHeldOfferings, listLiveParentIds } from './offering-queries.ts';

/** Such as "Tuesdays, 4:00 pm to 5:00 pm" or "Mon 12 Apr to Wed 14 Apr, 9:00 am to 3:00 pm". */
function formatSchedule({ weekday, startDate, endDate, startTime, endTime }: Offering): string {
  const days = weekday
    ? `${formatWeekday(weekday)}s`
    : [...new Set([startDate, endDate])].map(formatDate).join(' to ');
  return `${days}, ${formatTime(startTime)} to ${formatTime(endTime)}`;
}

async function listOverlaps(database: Database, reference: OfferingReference, offering: Offering) {
  const rows = await listHeldOfferings(database, reference);
  return rows
    .filter((row) => row.offering.id !== offering.id && isOverlapping(row.offering, offering))
    .map(({ parentId, childName, offering }) => ({
      parentId,
      childName,
      otherName: offering.name,
    }));
}

/** If the schedule differs from `oldOffering`'s, tells each family, with its own overlaps. */
export async function announceNewTime(
  context: Context,
  reference: OfferingReference,
  oldOffering: Offering,
) {
  const { database } = context;
  const offering = await getOffering(database, reference);
  const oldSchedule = formatSchedule(oldOffering);
  const newSchedule = formatSchedule(offering);
  if (newSchedule === oldSchedule) return { notifiedFamilyCount: 0, overlaps: [] };

  const overlaps = await listOverlaps(database, reference, offering);
  const parentIds = await listLiveParentIds(database, reference);
  await createNotifications(
    context,
    parentIds.map((userId) => ({
      userId,
      category: 'classes',
      title: `New time for ${offering.name}`,
      body: [
        `Now ${newSchedule} (was ${oldSchedule}).`,
        ...overlaps
          .filter((overlap) => overlap.parentId === userId)
          .map(({ childName, otherName }) => `This clashes with ${otherName} for ${childName}.`),
      ].join(' '),
      subject: { type: offering.kind, id: offering.id },
    })),
  );
  return { notifiedFamilyCount: parentIds.length, overlaps };
}
