import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { addDays, getWeekday } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows } from '../insert-rows.ts';

interface EventDefinition {
  title: string;
  description: string;
  place: string;
  programName?: string;
  /** Weeks from the current one. */
  weekOffset: number;
  weekday: number;
  startTime: string;
  endTime: string;
}

const EVENTS = {
  welcome: {
    title: 'Welcome barbecue',
    description: 'Meet the coaches and the other families. The sausages are on us.',
    place: 'Pool lawn',
    weekOffset: -3,
    weekday: 5,
    startTime: '17:30',
    endTime: '19:30',
  },
  championships: {
    title: 'State age championships',
    description: 'Heats in the morning, finals from 4 pm.',
    place: 'State Aquatic Centre',
    programName: 'National swimming squad',
    weekOffset: -1,
    weekday: 6,
    startTime: '08:00',
    endTime: '18:00',
  },
  trials: {
    title: 'Diving squad trials',
    description:
      'Open to divers aged 8 to 16. Bring swimmers, a towel, and shorts and a T-shirt for the dry-land warm-up.',
    place: 'Diving pool',
    programName: 'Inter-school diving',
    weekOffset: 1,
    weekday: 3,
    startTime: '16:00',
    endTime: '17:30',
  },
  carnival: {
    title: 'House swimming carnival',
    description:
      'Every swimmer earns a point for their house, from 25 m kickboard races to the open medley relay.\n\nMarshalling starts at 8:45 am. Families are welcome in the grandstand, and the canteen is open all day.',
    place: 'Main pool',
    programName: 'Competitive squads',
    weekOffset: 2,
    weekday: 5,
    startTime: '09:00',
    endTime: '14:30',
  },
  divingMeet: {
    title: 'Inter-school diving',
    description:
      'Six schools compete on the 1 m and 3 m boards. Dive sheets are due with your coach on the Wednesday before.',
    place: 'Diving pool',
    programName: 'Inter-school diving',
    weekOffset: 3,
    weekday: 6,
    startTime: '13:00',
    endTime: '17:00',
  },
  comeAndTry: {
    title: 'Come and try water polo',
    description:
      'Bring a friend for an hour of Flippa Ball in the shallow end. Free, and caps are supplied.',
    place: 'Main pool',
    programName: 'Inter-school water polo',
    weekOffset: 4,
    weekday: 7,
    startTime: '10:00',
    endTime: '11:00',
  },
  presentation: {
    title: 'Presentation night',
    description:
      'Awards for swimming, diving and water polo, followed by supper. All families are invited.',
    place: 'School hall',
    weekOffset: 6,
    weekday: 5,
    startTime: '18:30',
    endTime: '20:30',
  },
} satisfies Record<string, EventDefinition>;

export type EventKey = keyof typeof EVENTS;
export type SeedEvent = Awaited<ReturnType<typeof seedEvents>>[number];

export async function seedEvents({ database, today, timeZone }: Context) {
  const programs = await database.selectFrom('programs').select(['id', 'name']).execute();
  const events = Object.entries<EventDefinition>(EVENTS).map(([key, definition]) => {
    const { programName, weekOffset, weekday, startTime, endTime, ...columns } = definition;
    const date = addDays(today, weekOffset * 7 + weekday - getWeekday(today));
    return {
      ...columns,
      key: key as EventKey,
      id: randomUUID(),
      programId: programs.find((program) => program.name === programName)?.id,
      startsAt: toVenueInstant(date, startTime, timeZone),
      endsAt: toVenueInstant(date, endTime, timeZone),
      needsReminder: date > today,
    };
  });
  await insertRows(
    database,
    'events',
    events.map(({ key, ...columns }) => columns),
  );
  return events;
}
