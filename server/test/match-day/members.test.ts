import { describe, expect, test } from 'vitest';
import { createClass, createProgram, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createLinkedClass, createPlayer, createPublishedSheet } from '../factories/match-day.ts';
import { createAdmin, createFamily } from '../factories/users.ts';
import { createSchoolMatch } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { getMatch, listNotifications } from './requests.ts';

const server = useTestServer();

async function createEnrolledChild(classRow, firstName, enrolmentOverrides = {}) {
  const { child } = await createFamily(server, { firstName });
  await createEnrolment(server, { childId: child.id, classId: classRow.id, ...enrolmentOverrides });
  return child;
}

async function listMembers({ coach, team }) {
  const response = await server.request(coach).get(`/teams/${team.id}/members`).expect(200);
  return response.body.members;
}

async function listCandidateNames(user, team, query = {}) {
  const response = await server.request(user).get(`/teams/${team.id}/candidates`).query(query);
  return response.body.items.map((candidate) => candidate.firstName);
}

function postMember(user, team, child) {
  return server
    .request(user)
    .post(`/teams/${team.id}/members`)
    .send({ childIds: [child.id] });
}

describe('candidates', () => {
  test("a coach's candidates come from the linked classes, whatever the scope", async () => {
    const { coach, team } = await createSchoolMatch(server);
    await createEnrolledChild(await createLinkedClass(server, team), 'Billie');
    await createEnrolledChild(await createClass(server), 'Chloe');

    expect(await listCandidateNames(coach, team, { scope: 'all_classes' })).toEqual(['Billie']);
  });

  test("an administrator's candidates are every water polo child", async () => {
    const { team } = await createSchoolMatch(server);
    const swimming = await createProgram(server, { discipline: 'swimming' });
    await createEnrolledChild(await createClass(server), 'Chloe');
    await createEnrolledChild(await createClass(server, { programId: swimming.id }), 'Rohan');

    const names = await listCandidateNames(await createAdmin(server), team, {
      scope: 'all_classes',
    });

    expect(names).toEqual(['Chloe']);
  });

  test('a child with an unaccepted offer is not a candidate', async () => {
    const { coach, team } = await createSchoolMatch(server);
    await createEnrolledChild(await createLinkedClass(server, team), 'Billie', {
      status: 'pending_payment',
      pendingReason: 'waitlist_offer',
      startDate: null,
    });

    expect(await listCandidateNames(coach, team)).toEqual([]);
  });

  test('a member is not a candidate', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const child = await createEnrolledChild(await createLinkedClass(server, team), 'Billie');
    await postMember(coach, team, child).expect(204);

    expect(await listCandidateNames(coach, team)).toEqual([]);
  });

  test('search matches part of a name in any case', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const classRow = await createLinkedClass(server, team);
    await createEnrolledChild(classRow, 'Billie');
    await createEnrolledChild(classRow, 'Chloe');

    expect(await listCandidateNames(coach, team, { search: 'LOE n' })).toEqual(['Chloe']);
  });

  test('a cursor continues in name order', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const classRow = await createLinkedClass(server, team);
    await createEnrolledChild(classRow, 'Chloe');
    const billie = await createEnrolledChild(classRow, 'Billie');

    expect(await listCandidateNames(coach, team, { cursor: billie.id })).toEqual(['Chloe']);
  });
});

describe('adding and removing', () => {
  test('adding a child twice makes one member', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const child = await createEnrolledChild(await createLinkedClass(server, team), 'Billie');

    await postMember(coach, team, child).expect(204);
    await postMember(coach, team, child).expect(204);

    expect(await listMembers({ coach, team })).toMatchObject([{ id: child.id, age: 13 }]);
  });

  test('a coach cannot add a child from an unlinked class', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const child = await createEnrolledChild(await createClass(server), 'Chloe');

    const response = await postMember(coach, team, child);

    expect(response.body.code).toBe('child_not_team_candidate');
  });

  test('an administrator can add a child from an unlinked class', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const child = await createEnrolledChild(await createClass(server), 'Chloe');

    await postMember(await createAdmin(server), team, child).expect(204);

    expect(await listMembers({ coach, team })).toHaveLength(1);
  });

  test('a removed child can be added again', async () => {
    const { coach, team } = await createSchoolMatch(server);
    const { child } = await createPlayer(server, team);
    await server.request(coach).delete(`/teams/${team.id}/members/${child.id}`).expect(204);

    await postMember(await createAdmin(server), team, child).expect(204);

    expect(await listMembers({ coach, team })).toHaveLength(1);
  });

  test('removal takes the child off a coming sheet and tells the parent', async () => {
    const { coach, team, match } = await createSchoolMatch(server);
    const { parent, child } = await createPlayer(server, team);
    await createPublishedSheet(server, match, team, [child]);

    await server.request(coach).delete(`/teams/${team.id}/members/${child.id}`).expect(204);

    expect((await getMatch(server, coach, match)).squads[0].players).toEqual([]);
    expect(await listNotifications(server, parent)).toMatchObject([
      { title: 'Anika is no longer on the team sheet' },
    ]);
  });

  test('removal keeps the child on the sheet of a played match', async () => {
    const result = { status: 'final', homeGoals: 7, awayGoals: 5 };
    const { coach, team, match } = await createSchoolMatch(server, result);
    const { parent, child } = await createPlayer(server, team);
    await createPublishedSheet(server, match, team, [child]);

    await server.request(coach).delete(`/teams/${team.id}/members/${child.id}`).expect(204);

    expect((await getMatch(server, parent, match)).children[0].selection.capNumber).toBe(1);
  });
});

describe('the membership scan', () => {
  const createNextTerm = () =>
    createTerm(server, { name: 'Term 2, 2027', startDate: '2027-04-27', endDate: '2027-07-02' });

  async function arrangeMember(status) {
    const { coach, team } = await createSchoolMatch(server);
    const { child, enrolment } = await createPlayer(server, team);
    await server.database
      .updateTable('enrolments')
      .set({ status })
      .where('id', '=', enrolment.id)
      .execute();
    return { team, coach, child };
  }

  async function isMemberOn(date, { child }) {
    server.clock.setVenueTime(date);
    await server.runBackgroundWork();
    const member = await server.database
      .selectFrom('teamMembers')
      .select('endedAt')
      .where('childId', '=', child.id)
      .executeTakeFirstOrThrow();
    return member.endedAt === null;
  }

  test('keeps a member whose first term has not started', async () => {
    expect(await isMemberOn('2027-01-25', await arrangeMember('active'))).toBe(true);
  });

  test('keeps a member to the last day of the holidays', async () => {
    const member = await arrangeMember('completed');
    await createNextTerm();

    expect(await isMemberOn('2027-04-26', member)).toBe(true);
  });

  test('ends the membership when the next term starts without an enrolment', async () => {
    const member = await arrangeMember('completed');
    await createNextTerm();

    expect(await isMemberOn('2027-04-27', member)).toBe(false);
  });

  test('keeps a member who is enrolled in the next term', async () => {
    const member = await arrangeMember('completed');
    const nextClass = await createClass(server, { termId: (await createNextTerm()).id });
    await createEnrolment(server, { childId: member.child.id, classId: nextClass.id });

    expect(await isMemberOn('2027-04-27', member)).toBe(true);
  });

  test('ends the membership when the last enrolment is cancelled', async () => {
    expect(await isMemberOn('2027-02-10', await arrangeMember('cancelled'))).toBe(false);
  });

  test("keeps a member who cancels this term and keeps next term's enrolment", async () => {
    const member = await arrangeMember('cancelled');
    const nextClass = await createClass(server, { termId: (await createNextTerm()).id });
    await createEnrolment(server, { childId: member.child.id, classId: nextClass.id });

    expect(await isMemberOn('2027-02-10', member)).toBe(true);
  });

  test('does not count a swimming enrolment', async () => {
    const member = await arrangeMember('cancelled');
    const swimming = await createProgram(server, { discipline: 'swimming' });
    const classRow = await createClass(server, { programId: swimming.id });
    await createEnrolment(server, { childId: member.child.id, classId: classRow.id });

    expect(await isMemberOn('2027-02-10', member)).toBe(false);
  });

  test('does not count a waitlist entry for the next term', async () => {
    const member = await arrangeMember('completed');
    const termId = (await createNextTerm()).id;
    const nextClass = await createClass(server, { termId, isClosed: true });
    const waitlistEntry = { status: 'waitlisted', waitlistPos: 1, startDate: null };
    await createEnrolment(server, {
      childId: member.child.id,
      classId: nextClass.id,
      ...waitlistEntry,
    });

    expect(await isMemberOn('2027-04-27', member)).toBe(false);
  });
});
