import { expect, test } from 'vitest';
import { createCamp, createTerm } from '../factories/catalogue.ts';
import { assignSubstitute, createCoachedClass } from '../factories/coaching.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createAdmin, createCoach, createFamily } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function getSafetyDetails(user, child) {
  return server.request(user).get(`/children/${child.id}/safety-details`);
}

test('during the term, the coach gets the medical notes and contacts, and the logs do not', async () => {
  server.clock.setVenueTime('2027-02-16');
  const { coach, child } = await createCoachedClass(server, { medicalNotes: 'Asthma' });

  const response = await getSafetyDetails(coach, child);

  expect(response.body).toMatchObject({
    medicalNotes: 'Asthma',
    parentMobile: '+61491570006',
    emergencyName: 'Dev Nair',
    emergencyPhone: '+61491570156',
  });
  expect(server.logLines.join()).not.toContain('Asthma');
});

test.each([
  ['2027-02-01', 403],
  ['2027-02-02', 200],
  ['2027-04-06', 200],
  ['2027-04-07', 403],
])("on %s, a class's coach gets status %i", async (date, expectedStatus) => {
  server.clock.setVenueTime(date);
  const { coach, child } = await createCoachedClass(server);

  expect((await getSafetyDetails(coach, child)).status).toBe(expectedStatus);
});

test.each([
  ['2027-04-11', 403],
  ['2027-04-12', 200],
  ['2027-04-15', 403],
])("on %s, a camp's coach gets status %i", async (date, expectedStatus) => {
  server.clock.setVenueTime(date);
  const coach = await createCoach(server);
  const { child } = await createFamily(server);
  const camp = await createCamp(server, { coachId: coach.id });
  await createEnrolment(server, { childId: child.id, campId: camp.id });

  expect((await getSafetyDetails(coach, child)).status).toBe(expectedStatus);
});

test.each([
  ['2027-02-16', 200],
  ['2027-04-10', 403],
])("on %s, a team's coach gets status %i", async (date, expectedStatus) => {
  server.clock.setVenueTime(date);
  await createTerm(server);
  const { coach, team } = await createSchoolMatch(server);
  const { child } = await createFamily(server);
  await createTeamMember(server, team, child);

  expect((await getSafetyDetails(coach, child)).status).toBe(expectedStatus);
});

test.each([
  ['ended before this term', { endDate: '2026-12-12' }],
  ['is archived', { archivedAt: new Date('2027-02-15') }],
])("a team's coach is refused when the competition %s", async (_state, columns) => {
  server.clock.setVenueTime('2027-02-16');
  await createTerm(server);
  const { coach, team } = await createSchoolMatch(server);
  const { child } = await createFamily(server);
  await createTeamMember(server, team, child);
  await server.database.updateTable('competitions').set(columns).execute();

  expect((await getSafetyDetails(coach, child)).body.code).toBe('safety_details_outside_term');
});

test('a substitute gets the details of a child in their session', async () => {
  server.clock.setVenueTime('2027-02-16');
  const { classRow, child } = await createCoachedClass(server);
  const substitute = await createCoach(server);
  await assignSubstitute(server, classRow.sessions[2], substitute);

  expect((await getSafetyDetails(substitute, child)).status).toBe(200);
});

test('the coach loses access when the child leaves the class', async () => {
  server.clock.setVenueTime('2027-02-16');
  const { coach, child } = await createCoachedClass(server);
  await server.database
    .updateTable('enrolments')
    .set({ status: 'cancelled', endDate: '2027-02-16' })
    .execute();

  expect((await getSafetyDetails(coach, child)).body.code).toBe('safety_details_outside_term');
});

test('a waitlisted child is unknown to the coach', async () => {
  server.clock.setVenueTime('2027-02-16');
  const { coach, child } = await createCoachedClass(server);
  await server.database
    .updateTable('enrolments')
    .set({ status: 'waitlisted', waitlistPos: 1, startDate: null })
    .execute();

  expect((await getSafetyDetails(coach, child)).status).toBe(404);
});

test('an administrator gets the details at any time', async () => {
  const { child } = await createFamily(server);

  expect((await getSafetyDetails(await createAdmin(server), child)).status).toBe(200);
});
