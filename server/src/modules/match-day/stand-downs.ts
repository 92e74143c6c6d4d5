import { runInTransaction, type UserContext } from '../../context.ts';
import { formatDate } from '../../display-format.ts';
import { requireFound } from '../../http/problem.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { requireManagedTeam } from '../water-polo/access.ts';
import { findMember, type MemberKey } from './member-queries.ts';
import type { StandDownInput } from './member-schemas.ts';
import { matchDayProblems } from './problems.ts';
import { deleteStandDown, findStandDown, upsertStandDown } from './stand-down-queries.ts';
import { withdrawIneligiblePlayers } from './withdraw-ineligible-players.ts';

async function requireManagedMember(context: UserContext, key: MemberKey) {
  await requireManagedTeam(context, key.teamId);
  return { ...key, ...requireFound(await findMember(context.database, key), 'team member') };
}

/** `text` is pushed, so it never contains the reason or the note. */
function notifyParent(
  context: UserContext,
  member: { parentId: string; teamId: string },
  text: { title: string; body: string },
) {
  const subject = { type: 'team', id: member.teamId } as const;
  return createNotifications(context, [
    { userId: member.parentId, category: 'events', subject, ...text },
  ]);
}

export async function getStandDown(context: UserContext, key: MemberKey) {
  await requireManagedMember(context, key);
  const standDown = await findStandDown(context.database, key.childId, context.today);
  return requireFound(standDown, 'stand-down');
}

export function saveStandDown(context: UserContext, key: MemberKey, input: StandDownInput) {
  return runInTransaction(context, async (context) => {
    const { database, today } = context;
    const member = await requireManagedMember(context, key);
    if (input.endDate < today) {
      throw matchDayProblems.createForField(
        'endDate',
        'stand_down_end_in_past',
        `endDate ${input.endDate} is before ${today}`,
      );
    }
    const previousStandDown = await findStandDown(database, key.childId, today);
    await upsertStandDown(database, key.childId, input);
    await withdrawIneligiblePlayers(context, [key.childId], context.user.id);
    if (previousStandDown?.endDate === input.endDate) return;
    await notifyParent(context, member, {
      title: `${member.firstName} is stood down from matches`,
      body: `${member.firstName} can't be selected up to and including ${formatDate(input.endDate)}.`,
    });
  });
}

export function endStandDown(context: UserContext, key: MemberKey) {
  return runInTransaction(context, async (context) => {
    const member = await requireManagedMember(context, key);
    const standDown = await deleteStandDown(context.database, key.childId);
    if (!standDown || standDown.endDate < context.today) return;
    await notifyParent(context, member, {
      title: `${member.firstName} is cleared to play`,
      body: `${member.firstName} can be selected for matches again.`,
    });
  });
}
