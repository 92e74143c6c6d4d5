import { randomUUID } from 'node:crypto';
import { hashToken } from '../../src/http/authenticate.ts';
import { createToken } from '../../src/modules/auth/tokens.ts';
import type { FactoryTarget, Overrides } from './factory.ts';

export type TestUser = Awaited<ReturnType<typeof createParent>>;

/** A confirmed user with a complete profile, a session and one registered device. */
export async function createParent(
  { database, clock }: FactoryTarget,
  overrides: Overrides<'userProfiles'> = {},
) {
  const now = clock.getNow();
  const user = await database
    .insertInto('userProfiles')
    .values({
      email: `${randomUUID()}@example.com`,
      emailConfirmedAt: now,
      fullName: 'Priya Nair',
      mobile: '+61491570006',
      emergencyName: 'Dev Nair',
      emergencyPhone: '+61491570156',
      createdAt: now,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createToken({ database, now }, user.id);
  await database
    .insertInto('pushDevices')
    .values({ deviceToken: randomUUID(), userId: user.id, authTokenHash: hashToken(token) })
    .execute();
  return { ...user, token };
}

export function createCoach(target: FactoryTarget, overrides: Overrides<'userProfiles'> = {}) {
  return createParent(target, { role: 'coach', fullName: 'Sam Okafor', ...overrides });
}

export function createAdmin(target: FactoryTarget, overrides: Overrides<'userProfiles'> = {}) {
  return createParent(target, { role: 'admin', fullName: 'Jo Mitchell', ...overrides });
}

/** Aged 13 at the start of the default term. */
export function createChild(
  { database, clock }: FactoryTarget,
  parent: { id: string },
  overrides: Overrides<'children'> = {},
) {
  return database
    .insertInto('children')
    .values({
      parentId: parent.id,
      firstName: 'Anika',
      lastName: 'Nair',
      dob: '2013-06-15',
      swimmingAbility: 'intermediate',
      createdAt: clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createFamily(target: FactoryTarget, childOverrides?: Overrides<'children'>) {
  const parent = await createParent(target);
  return { parent, child: await createChild(target, parent, childOverrides) };
}
