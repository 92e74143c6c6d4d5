import type { Gender, StaffKey } from './people.ts';
import type { ProgramKey } from './programs.ts';

export interface ClassDefinition {
  name: string;
  programKey: ProgramKey;
  levelName: string;
  coachKey: StaffKey;
  /** Days from today's weekday to the class's, so that the first classes always run today. */
  dayOffset: number;
  startTime: string;
  durationMin: number;
  minAge: number;
  maxAge: number;
  pricePerSessionCents: number;
  capacity: number;
  /** In the current term, if enough children are eligible. A full class gets a waitlist. */
  enrolledCount: number;
  gender?: Gender;
}

type Row = [
  name: string,
  levelName: string,
  coachKey: StaffKey,
  dayOffset: number,
  startTime: string,
  durationMin: number,
  minAge: number,
  maxAge: number,
  priceDollars: number,
  capacity: number,
  enrolledCount: number,
  gender?: Gender,
];

/** Classes are filled in this order. */
const ROWS_BY_PROGRAM: Record<ProgramKey, Row[]> = {
  waterPolo: [
    ['15A Girls squad', 'Junior', 'sam', 0, '16:15', 90, 13, 15, 25, 18, 15, 'female'],
    ['13A Boys squad', 'Junior', 'sam', 0, '18:00', 75, 11, 13, 25, 18, 14, 'male'],
    ['Firsts Boys squad', 'Senior', 'eva', 1, '17:30', 90, 16, 18, 28, 18, 14, 'male'],
    ['Goalkeeper clinic', 'Junior', 'eva', 3, '18:00', 60, 12, 18, 22, 6, 6],
    ['Flippa Ball', 'Flippa Ball', 'sam', 1, '16:00', 45, 8, 11, 18, 14, 9],
    ['Water polo foundations', 'Foundations', 'eva', 4, '16:30', 60, 10, 13, 20, 14, 6],
    ['Shooting and passing', 'Intermediate', 'sam', 2, '06:30', 60, 12, 16, 20, 16, 7],
  ],
  learnToSwim: [
    ['Starfish', 'Starfish', 'hannah', 1, '15:30', 30, 3, 5, 22, 6, 4],
    ['Seahorses', 'Seahorses', 'hannah', 1, '16:00', 30, 4, 7, 22, 6, 5],
    ['Turtles', 'Turtles', 'hannah', 2, '15:30', 30, 5, 8, 22, 6, 4],
    ['Dolphins', 'Dolphins', 'hannah', 2, '16:00', 30, 7, 10, 22, 8, 6],
    ['Sharks', 'Sharks', 'hannah', 0, '16:30', 45, 8, 12, 24, 8, 5],
  ],
  swimFit: [
    ['Junior fitness', 'Junior fitness', 'hannah', 4, '17:00', 45, 9, 13, 18, 16, 7],
    ['Teen fitness', 'Teen fitness', 'liam', 3, '06:30', 60, 13, 18, 18, 20, 9],
  ],
  competitiveSwimming: [
    ['Bronze squad', 'Bronze', 'liam', 5, '07:00', 60, 8, 12, 21, 16, 9],
    ['Silver squad', 'Silver', 'liam', 4, '06:00', 90, 10, 15, 24, 16, 11],
    ['Gold squad', 'Gold', 'liam', 0, '05:30', 120, 13, 18, 28, 14, 8],
  ],
  nationalSwimming: [
    ['National age squad', 'National age', 'liam', 2, '16:30', 120, 13, 17, 34, 10, 5],
    ['National open squad', 'National open', 'liam', 6, '06:00', 120, 16, 19, 36, 8, 3],
  ],
  interschoolDiving: [
    ['Discover diving', 'Poolside', 'marco', 4, '16:00', 45, 6, 11, 24, 10, 6],
    ['Springboard, 1 m', '1 m board', 'marco', 2, '16:30', 60, 8, 14, 26, 8, 5],
    ['Springboard, 3 m', '3 m board', 'marco', 0, '17:00', 60, 10, 16, 28, 8, 4],
    ['School diving team', 'Dive list', 'marco', 5, '16:00', 90, 12, 18, 30, 10, 5],
  ],
  nationalDiving: [
    ['State diving squad', 'State diver', 'marco', 1, '06:00', 120, 11, 17, 36, 6, 3],
    ['National diving squad', 'National diver', 'marco', 3, '16:00', 120, 13, 19, 40, 6, 3],
  ],
};

function toDefinition(programKey: ProgramKey, row: Row): ClassDefinition {
  const [name, levelName, coachKey, dayOffset, startTime, durationMin, ...rest] = row;
  const [minAge, maxAge, priceDollars, capacity, enrolledCount, gender] = rest;
  return {
    name,
    programKey,
    levelName,
    coachKey,
    dayOffset,
    startTime,
    durationMin,
    minAge,
    maxAge,
    pricePerSessionCents: priceDollars * 100,
    capacity,
    enrolledCount,
    gender,
  };
}

/** Every term runs the same classes. */
export const TIMETABLE = Object.entries(ROWS_BY_PROGRAM).flatMap(([programKey, rows]) =>
  rows.map((row) => toDefinition(programKey as ProgramKey, row)),
);
