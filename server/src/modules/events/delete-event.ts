import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { deleteSubjectNotifications } from '../notifications/broadcast-queries.ts';
import { alertCancellation } from './alerts.ts';
import { deleteEventRow } from './queries.ts';

export function deleteEvent(context: UserContext, eventId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const event = requireFound(await deleteEventRow(context.database, eventId), 'event');
    await deleteSubjectNotifications(context.database, eventId);
    await alertCancellation(context, event);
  });
}
