import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import type { AudienceType } from '../../database/tables.generated.ts';

export interface Audience {
  audienceType: AudienceType;
  /** The ID of the program, class or team; null for everyone. */
  audienceId: string | null;
  /** The sender receives no notification. */
  senderId: string | null;
}

/** Waitlist entries, unaccepted offers and card holds have no `startDate`. */
function selectEnrolledParents(database: Database) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select('parentId')
    .where('status', 'in', HELD_STATUSES)
    .where('enrolments.startDate', 'is not', null);
}

function selectParentIds(database: Database, { audienceType, audienceId }: Audience) {
  switch (audienceType) {
    case 'everyone':
      return null;
    case 'program':
      return selectEnrolledParents(database)
        .leftJoin('classes', 'classes.id', 'enrolments.classId')
        .leftJoin('camps', 'camps.id', 'enrolments.campId')
        .where((eb) => eb(eb.fn.coalesce('classes.programId', 'camps.programId'), '=', audienceId));
    case 'class':
      return selectEnrolledParents(database).where('classId', '=', audienceId);
    case 'team':
      return database
        .selectFrom('teamMembers')
        .innerJoin('children', 'children.id', 'teamMembers.childId')
        .select('parentId')
        .where('teamId', '=', audienceId)
        .where('endedAt', 'is', null);
  }
}

function selectRecipients(database: Database, audience: Audience) {
  const users = database
    .selectFrom('userProfiles')
    .where('emailConfirmedAt', 'is not', null)
    .where('deactivatedAt', 'is', null)
    .where('id', 'is distinct from', audience.senderId);
  const parentIds = selectParentIds(database, audience);
  return parentIds ? users.where('id', 'in', parentIds) : users;
}

export async function countRecipients(database: Database, audience: Audience): Promise<number> {
  const { count } = await selectRecipients(database, audience)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * The first `limit` recipients after `afterId`, in ID order. The lock keeps each account from being
 * deleted before the caller's transaction has inserted its notification.
 */
export async function lockRecipientIds(
  database: Database,
  audience: Audience,
  afterId: string | null,
  limit: number,
): Promise<string[]> {
  let query = selectRecipients(database, audience).select('id').orderBy('id').limit(limit);
  if (afterId) query = query.where('id', '>', afterId);
  const recipients = await query.forKeyShare().execute();
  return recipients.map((recipient) => recipient.id);
}
