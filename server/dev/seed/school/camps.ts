import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { addDays, getAge } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows } from '../insert-rows.ts';
import type { SeededRandom } from '../random.ts';
import type { SeedChild, StaffIds } from './accounts.ts';
import type { StaffKey } from './people.ts';
import type { ProgramKey, SeedProgram, SeedPrograms } from './programs.ts';
import { getTermDates } from './terms.ts';

interface CampDefinition {
  programKey: ProgramKey;
  coachKey: StaffKey;
  /** Days from the end of the term. The camps' dates do not overlap. */
  startOffset: number;
  dayCount: number;
  bookingCount: number;
  /** The featured child who attended in the last holidays. */
  pastAttendeeName?: string;
  columns: {
    title: string;
    startTime: string;
    endTime: string;
    priceCents: number;
    capacity: number;
    minAge: number;
    maxAge: number;
    details: string;
    whatToBring: string[];
  };
}

export interface CampBooking {
  id: string;
  child: SeedChild;
  program: SeedProgram;
  camp: CampDefinition['columns'] & { id: string; startDate: string; endDate: string };
  bookingDate: string;
}

const CAMPS: CampDefinition[] = [
  {
    programKey: 'waterPolo',
    coachKey: 'sam',
    startOffset: 1,
    dayCount: 3,
    bookingCount: 14,
    pastAttendeeName: 'Anika',
    columns: {
      title: 'Water polo camp',
      startTime: '09:00',
      endTime: '15:00',
      priceCents: 24_000,
      capacity: 24,
      minAge: 11,
      maxAge: 17,
      details:
        'Three days of skills, tactics and match play with our squad coaches. Players are grouped by age, and the camp ends with a round-robin that families are welcome to watch.',
      whatToBring: [
        'Two pairs of swimmers',
        'Two towels',
        'Mouthguard',
        'Lunch and snacks',
        'Water bottle',
      ],
    },
  },
  {
    programKey: 'interschoolDiving',
    coachKey: 'marco',
    startOffset: 4,
    dayCount: 1,
    bookingCount: 9,
    pastAttendeeName: 'Rohan',
    columns: {
      title: 'Try diving',
      startTime: '09:30',
      endTime: '12:30',
      priceCents: 9000,
      capacity: 12,
      minAge: 6,
      maxAge: 13,
      details:
        'A morning on the trampoline, the poolside and the 1 m board. No diving experience is needed, but children must be able to swim 25 m in deep water.',
      whatToBring: ['Swimmers', 'Towel', 'Shorts and a T-shirt', 'Morning tea'],
    },
  },
  {
    programKey: 'learnToSwim',
    coachKey: 'hannah',
    startOffset: 8,
    dayCount: 5,
    bookingCount: 7,
    columns: {
      title: 'Holiday swim intensive',
      startTime: '09:00',
      endTime: '09:45',
      priceCents: 11_000,
      capacity: 18,
      minAge: 4,
      maxAge: 10,
      details:
        'Five lessons in five days, in groups of up to four. Daily practice is the quickest way to get past a tricky skill. The last day covers water safety.',
      whatToBring: ['Swimmers', 'Goggles', 'Swim cap', 'Towel', 'Old clothes for the last day'],
    },
  },
  {
    programKey: 'competitiveSwimming',
    coachKey: 'liam',
    startOffset: 15,
    dayCount: 2,
    bookingCount: 6,
    columns: {
      title: 'Starts and turns clinic',
      startTime: '08:00',
      endTime: '11:00',
      priceCents: 12_000,
      capacity: 16,
      minAge: 9,
      maxAge: 17,
      details:
        'Two mornings on the parts of a race that squad sessions have least time for. Every swimmer is filmed above and below the water and reviews the video with a coach.',
      whatToBring: ['Racing swimmers', 'Goggles and cap', 'Fins', 'Towel', 'Water bottle'],
    },
  },
];

/** Each camp runs in the last holidays and again in the next. */
export async function seedCamps(
  { database, today, timeZone }: Context,
  random: SeededRandom,
  {
    programs,
    staffIds,
    children,
  }: { programs: SeedPrograms; staffIds: StaffIds; children: SeedChild[] },
): Promise<CampBooking[]> {
  const bookings: CampBooking[] = [];
  for (const termOffset of [-1, 0]) {
    for (const definition of CAMPS) {
      const program = programs[definition.programKey];
      const startDate = addDays(getTermDates(today, termOffset).endDate, definition.startOffset);
      const endDate = addDays(startDate, definition.dayCount - 1);
      const camp = { ...definition.columns, id: randomUUID(), startDate, endDate };
      await insertRows(database, 'camps', [
        { ...camp, programId: program.id, coachId: staffIds[definition.coachKey] },
      ]);

      const isPast = termOffset < 0;
      const eligibleChildren = children.filter(({ dob }) => {
        const age = getAge(dob, startDate);
        return age >= camp.minAge && age <= camp.maxAge;
      });
      const attendees = [
        ...eligibleChildren.filter(
          ({ firstName }) => isPast && firstName === definition.pastAttendeeName,
        ),
        ...random.shuffleItems(eligibleChildren.filter(({ historyByClass }) => !historyByClass)),
      ];
      for (const child of attendees.slice(0, definition.bookingCount)) {
        const bookingDate = addDays(isPast ? startDate : today, -random.getInteger(5, 20));
        bookings.push({ id: randomUUID(), child, program, camp, bookingDate });
      }
    }
  }

  await insertRows(
    database,
    'enrolments',
    bookings.map(({ id, child, camp, bookingDate }) => ({
      id,
      childId: child.id,
      campId: camp.id,
      status: camp.endDate < today ? 'completed' : 'active',
      startDate: camp.startDate,
      createdAt: toVenueInstant(bookingDate, '08:00', timeZone),
    })),
  );
  return bookings;
}
