import { runInTransaction, type Context } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { addMilliseconds, HOUR_MS } from '../../time/clock.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildMatchNotification } from './match-notifications.ts';
import { insertReminders } from './match-queries.ts';
import { listUnremindedPlayers } from './player-queries.ts';

const REMINDER_LEAD_MS = 48 * HOUR_MS;

const getReminderKey = (row: { matchId: string; childId: string }) =>
  `${row.matchId}:${row.childId}`;

async function sendReplyReminders(context: Context): Promise<void> {
  const { database, timeZone, now } = context;
  const range = { start: now, end: addMilliseconds(now, REMINDER_LEAD_MS) };
  const players = await listUnremindedPlayers(database, timeZone, range);
  if (players.length === 0) return;

  const insertedKeys = new Set((await insertReminders(database, players)).map(getReminderKey));
  const notifications = players
    .filter((player) => insertedKeys.has(getReminderKey(player)))
    .map((player) =>
      buildMatchNotification(player, timeZone, {
        userId: player.parentId,
        title: `Can ${player.firstName} play?`,
        detail: 'Please let the coach know.',
      }),
    );
  await createNotifications(context, notifications);
}

export const replyReminderScan: Scan = {
  name: 'send_match_reply_reminders',
  run: (context) => runInTransaction(context, sendReplyReminders),
};
