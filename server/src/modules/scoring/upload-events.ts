import type { UserContext } from '../../context.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { updateMatchRow } from '../water-polo/match-queries.ts';
import { changeMatch } from './change-match.ts';
import { upsertEvents, upsertScorer } from './queries.ts';
import type { EventUpload } from './schemas.ts';

function keepLatestRevisions(events: EventUpload['events']): EventUpload['events'] {
  const sortedEvents = events.toSorted((a, b) => a.revision - b.revision);
  return [...new Map(sortedEvents.map((event) => [event.id, event])).values()];
}

/**
 * Stores the events of any device, because one that was offline during a takeover or a
 * finalisation still holds events of the match. Only the scorer's device moves the period,
 * and no upload changes a locked result.
 */
export function uploadEvents(context: UserContext, matchId: string, upload: EventUpload) {
  return changeMatch(context, matchId, ['scheduled', 'live', 'final'], async (context, match) => {
    const { database, user, now } = context;
    const { deviceId, currentPeriod } = upload;
    const changedCount = await upsertEvents(database, matchId, keepLatestRevisions(upload.events));

    if (match.status === 'final') {
      if (changedCount === 0) return;
      const summary = `Changed ${changedCount} ${changedCount === 1 ? 'event' : 'events'} in the match log`;
      const reason = 'Received after the match was finalised';
      await recordAuditEntry(context, {
        action: 'correct_result',
        subjectId: matchId,
        summary,
        reason,
      });
      return;
    }

    if (match.status === 'scheduled') await updateMatchRow(database, matchId, { status: 'live' });
    if (match.deviceId === null || match.deviceId === deviceId) {
      await upsertScorer(database, {
        matchId,
        deviceId,
        currentPeriod,
        userId: user.id,
        updatedAt: now,
      });
    }
  });
}
