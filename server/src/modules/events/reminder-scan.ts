import { runInTransaction } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { addDays } from '../../time/dates.ts';
import { getVenueTime, toVenueInstant } from '../../time/venue-time.ts';
import { alertDayBefore } from './alerts.ts';
import { claimReminders } from './queries.ts';

/** At the venue, on the day before the event. An earlier time would push during the night. */
const REMINDER_TIME = '09:00';

export const eventReminderScan: Scan = {
  name: 'remind_events',
  async run(context) {
    const { now, today, timeZone } = context;
    if (getVenueTime(now, timeZone) < REMINDER_TIME) return;
    const tomorrowStart = toVenueInstant(addDays(today, 1), '00:00', timeZone);
    const tomorrowEnd = toVenueInstant(addDays(today, 2), '00:00', timeZone);
    await runInTransaction(context, async (context) => {
      const events = await claimReminders(context.database, tomorrowStart, tomorrowEnd);
      await alertDayBefore(context, events);
    });
  },
};
