import type { Context } from '../../context.ts';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.ts';
import { describeMatchChange, type MatchChange } from './describe-match-change.ts';
import type { MatchSummary } from './match-summary-queries.ts';
import { hasStarted, isTeamInMatch, listSchoolTeamIds } from './match-summary.ts';
import { listMemberParents } from './team-queries.ts';

/** `after` is null for a deleted match. */
interface MatchEdit {
  before: MatchSummary;
  after: MatchSummary | null;
}

/** Tidying the record of an earlier match is no news to a family. */
function isStillToBePlayed({ before, after }: MatchEdit, now: Date): boolean {
  if (hasStarted(before)) return false;
  return before.status === 'postponed' || before.startsAt > now || (after ?? before).startsAt > now;
}

/** For a team that is no longer in the match, the change is a cancellation. */
function createNotification({ before, after }: MatchEdit, teamId: string, timeZone: string) {
  const isStillInMatch = after !== null && isTeamInMatch(after, teamId);
  const change: MatchChange = {
    before,
    after: isStillInMatch ? after : { ...before, status: 'cancelled' },
  };
  const text = describeMatchChange(change, teamId, timeZone);
  const subject: NewNotification['subject'] = isStillInMatch
    ? { type: 'match', id: before.id }
    : { type: 'team', id: teamId };
  return text && { ...text, subject, category: 'events' as const };
}

/** Tells the parents of current members what changed: one notification for each parent and match. */
export async function notifyMatchChanges(context: Context, edits: MatchEdit[]): Promise<void> {
  const relevantEdits = edits.filter((edit) => isStillToBePlayed(edit, context.now));
  const teamIds = relevantEdits.flatMap((edit) => listSchoolTeamIds(edit.before));
  if (teamIds.length === 0) return;

  const parents = await listMemberParents(context.database, teamIds);
  const notifications = relevantEdits.flatMap((edit) => {
    const notificationsByParentId = new Map<string, NewNotification>();
    for (const { teamId, parentId } of parents) {
      if (!isTeamInMatch(edit.before, teamId)) continue;
      const notification = createNotification(edit, teamId, context.timeZone);
      if (notification)
        notificationsByParentId.set(parentId, { ...notification, userId: parentId });
    }
    return [...notificationsByParentId.values()];
  });
  await createNotifications(context, notifications);
}
