import { createProgram, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import type { Overrides } from '../factories/factory.ts';
import { createAdmin, createCoach, createFamily } from '../factories/users.ts';
import type { TestServer } from '../support/test-server.ts';

export async function createAdminAgent(server: TestServer) {
  return server.request(await createAdmin(server));
}

/** A valid body for POST /admin/classes: Tuesdays at 16:00 in the default term. */
export async function createClassInput(server: TestServer) {
  return {
    name: 'Dolphins',
    programId: (await createProgram(server)).id,
    termId: (await createTerm(server)).id,
    coachId: (await createCoach(server)).id,
    weekday: 2,
    startTime: '16:00',
    durationMin: 30,
    capacity: 8,
    pricePerSessionCents: 2500,
    minAge: 6,
    maxAge: 9,
  };
}

/** A valid body for POST /admin/camps. */
export async function createCampInput(server: TestServer) {
  return {
    title: 'Try diving',
    programId: (await createProgram(server)).id,
    startDate: '2027-04-12',
    endDate: '2027-04-13',
    startTime: '09:00',
    endTime: '12:00',
    priceCents: 125_050,
    capacity: 16,
    whatToBring: ['Towel', 'A "big" lunch, packed'],
  };
}

export async function createEnrolledFamily(
  server: TestServer,
  values: Overrides<'enrolments'>,
  childOverrides?: Overrides<'children'>,
) {
  const family = await createFamily(server, childOverrides);
  const enrolment = await createEnrolment(server, { ...values, childId: family.child.id });
  return { ...family, enrolment };
}

export function createWaitingFamily(
  server: TestServer,
  values: Overrides<'enrolments'>,
  childOverrides?: Overrides<'children'>,
) {
  const waiting = { status: 'waitlisted', waitlistPos: 1, startDate: null } as const;
  return createEnrolledFamily(server, { ...waiting, ...values }, childOverrides);
}

export async function markAttendance(server: TestServer, classId: string, sessionDate: string) {
  const { child } = await createEnrolledFamily(server, { classId });
  const markedAt = server.clock.getNow();
  await server.database
    .insertInto('attendance')
    .values({ classId, sessionDate, childId: child.id, present: true, markedAt })
    .execute();
}

/** The dates of the sessions that are not cancelled. */
export async function listSessionDates(server: TestServer, classId: string) {
  const sessions = await server.database
    .selectFrom('classSessions')
    .select('sessionDate')
    .where('classId', '=', classId)
    .where('cancelledAt', 'is', null)
    .orderBy('sessionDate')
    .execute();
  return sessions.map((session) => session.sessionDate);
}

export function listNotifications(server: TestServer, user: { id: string }) {
  return server.database
    .selectFrom('notifications')
    .select(['title', 'body'])
    .where('userId', '=', user.id)
    .orderBy('sequence')
    .execute();
}

export function getEnrolment(server: TestServer, enrolment: { id: string }) {
  return server.database
    .selectFrom('enrolments')
    .selectAll()
    .where('id', '=', enrolment.id)
    .executeTakeFirstOrThrow();
}

export function listFieldErrors(response: { body: { errors: { field: string; code: string }[] } }) {
  return response.body.errors.map(({ field, code }) => `${field}: ${code}`);
}

export function listNames(records: { name: string }[]): string[] {
  return records.map((record) => record.name);
}
