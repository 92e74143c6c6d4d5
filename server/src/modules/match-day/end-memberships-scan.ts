import { runInTransaction } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { endUnenrolledMemberships } from './member-queries.ts';
import { withdrawIneligiblePlayers } from './withdraw-ineligible-players.ts';

/** Ends a membership after the last water polo enrolment is cancelled or a term starts without one. */
export const endMembershipsScan: Scan = {
  name: 'end_team_memberships',
  run: (context) =>
    runInTransaction(context, async (context) => {
      const members = await endUnenrolledMemberships(context.database, context.today, context.now);
      const childIds = members.map((member) => member.childId);
      await withdrawIneligiblePlayers(context, childIds, null);
    }),
};
