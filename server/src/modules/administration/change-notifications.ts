import type { Context, UserContext } from '../../context.ts';
import { formatDate } from '../../display-format.ts';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.ts';
import { listClassFamilies } from './offering-queries.ts';
import type { SessionKey } from './session-queries.ts';

/** Notifies the families who hold capacity in the class. */
export async function notifyClassFamilies(
  context: Context,
  classId: string,
  message: { title: string; body: string },
): Promise<void> {
  const families = await listClassFamilies(context.database, [classId]);
  await createNotifications(
    context,
    families.map(({ parentId }) => ({
      ...message,
      userId: parentId,
      category: 'classes',
      subject: { type: 'class', id: classId },
    })),
  );
}

function groupComingDates(sessions: SessionKey[], today: string): Map<string, string[]> {
  const datesByClassId = new Map<string, string[]>();
  for (const { classId, sessionDate } of sessions) {
    if (sessionDate < today) continue;
    datesByClassId.set(classId, [...(datesByClassId.get(classId) ?? []), sessionDate].sort());
  }
  return datesByClassId;
}

function formatDateSentence(prefix: string, dates: string[] | undefined): string {
  return dates ? `${prefix} ${dates.map(formatDate).join(', ')}.` : '';
}

/** Sends one notification for each family and class whose coming dates have changed. */
export async function notifyTermDateChanges(
  context: Context,
  addedSessions: SessionKey[],
  removedSessions: SessionKey[],
): Promise<void> {
  const addedDates = groupComingDates(addedSessions, context.today);
  const removedDates = groupComingDates(removedSessions, context.today);
  const classIds = [...addedDates.keys(), ...removedDates.keys()];
  const families = await listClassFamilies(context.database, classIds);
  await createNotifications(
    context,
    families.map(({ classId, className, parentId }) => ({
      userId: parentId,
      category: 'classes',
      title: `New dates for ${className}`,
      body: [
        formatDateSentence('No class on', removedDates.get(classId)),
        formatDateSentence('Now also on', addedDates.get(classId)),
      ]
        .join(' ')
        .trim(),
      subject: { type: 'class', id: classId },
    })),
  );
}

/** Notifies the coach, if there is one, of a change to their work, unless they made it. */
export async function notifyCoach(
  context: UserContext,
  coachId: string | null,
  message: Pick<NewNotification, 'title' | 'body' | 'subject'>,
): Promise<void> {
  if (coachId === null || coachId === context.user.id) return;
  await createNotifications(context, [{ ...message, userId: coachId, category: 'classes' }]);
}
