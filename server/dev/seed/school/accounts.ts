import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import type { Context } from '../../../src/context.ts';
import type { SwimmingAbility } from '../../../src/database/tables.generated.ts';
import { hashPassword } from '../../../src/modules/auth/passwords.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import { getCyclicItem, type SeededRandom } from '../random.ts';
import {
  COHORTS,
  FEATURED_FAMILIES,
  FICTIONAL_MOBILES,
  LAST_NAMES,
  MEDICAL_NOTES,
  PARENT_FIRST_NAMES,
  STAFF,
  type ChildDefinition,
  type FamilyDefinition,
  type StaffKey,
} from './people.ts';
import { getTermDates, PAST_TERM_COUNT } from './terms.ts';

export const SEED_PASSWORD = 'tumbleturn-demo';

export interface SeedChild extends ChildDefinition {
  id: string;
  parentId: string;
  lastName: string;
  dob: string;
}

export type StaffIds = Record<StaffKey, string>;

function generateFamilies(random: SeededRandom): FamilyDefinition[] {
  const children = COHORTS.flatMap(({ gender, ages, firstNames }) =>
    firstNames.split(' ').map((firstName, index) => ({
      firstName,
      gender,
      age: getCyclicItem(ages, index),
      medicalNotes: random.getBoolean(0.1) ? random.pickItem(MEDICAL_NOTES) : undefined,
    })),
  );
  return random.shuffleItems(LAST_NAMES).map((lastName, familyIndex) => ({
    parentFirstName: getCyclicItem(PARENT_FIRST_NAMES, familyIndex),
    lastName,
    children: children.filter((_, index) => index % LAST_NAMES.length === familyIndex),
  }));
}

/** The birthday is at most 200 days before the current term, so `age` also holds in the next. */
function generateDob(random: SeededRandom, today: string, age: number): string {
  return moment
    .utc(getTermDates(today, 0).startDate)
    .subtract(age, 'years')
    .subtract(random.getInteger(10, 200), 'days')
    .format('YYYY-MM-DD');
}

function getSwimmingAbility(age: number): SwimmingAbility {
  if (age <= 4) return 'none';
  if (age <= 7) return 'beginner';
  return age <= 11 ? 'intermediate' : 'advanced';
}

function createEmail({ parentFirstName, lastName }: FamilyDefinition): string {
  return `${parentFirstName}.${lastName.replace("'", '')}@example.com`.toLowerCase();
}

export async function seedAccounts({ database, today, timeZone }: Context, random: SeededRandom) {
  const createdAt = toVenueInstant(
    getTermDates(today, -PAST_TERM_COUNT - 1).endDate,
    '09:00',
    timeZone,
  );
  const passwordHash = await hashPassword(SEED_PASSWORD);
  const users: NewRow<'userProfiles'>[] = [];

  function addUser(columns: Omit<NewRow<'userProfiles'>, 'createdAt'>): string {
    const id = randomUUID();
    const mobile = getCyclicItem(FICTIONAL_MOBILES, users.length);
    users.push({ ...columns, id, mobile, passwordHash, emailConfirmedAt: createdAt, createdAt });
    return id;
  }

  const staffIds = Object.fromEntries(
    Object.entries(STAFF).map(([key, columns]) => [
      key,
      addUser({
        ...columns,
        email: `${key}@example.com`,
        emergencyName: 'School office',
        emergencyPhone: '+61255501200',
      }),
    ]),
  ) as StaffIds;

  const children = [...FEATURED_FAMILIES, ...generateFamilies(random)].flatMap(
    (family, index): SeedChild[] => {
      const { parentFirstName, lastName } = family;
      const parentId = addUser({
        email: family.email ?? createEmail(family),
        fullName: `${parentFirstName} ${lastName}`,
        emergencyName: `${getCyclicItem(PARENT_FIRST_NAMES, index + 1)} ${lastName}`,
        emergencyPhone: `+6125550${2000 + index}`,
      });
      return family.children.map((child) => ({
        ...child,
        id: randomUUID(),
        parentId,
        lastName,
        dob: generateDob(random, today, child.age),
      }));
    },
  );

  await insertRows(database, 'userProfiles', users);
  await insertRows(
    database,
    'children',
    children.map(({ id, parentId, firstName, lastName, dob, medicalNotes = null, age }) => ({
      id,
      parentId,
      firstName,
      lastName,
      dob,
      medicalNotes,
      swimmingAbility: getSwimmingAbility(age),
      createdAt,
    })),
  );
  return { staffIds, children };
}
