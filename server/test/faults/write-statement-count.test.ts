import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadContext } from '../../src/context.ts';
import { eventReminderScan } from '../../src/modules/events/reminder-scan.ts';
import { endMembershipsScan } from '../../src/modules/match-day/end-memberships-scan.ts';
import { replyReminderScan } from '../../src/modules/match-day/reply-reminder-scan.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createLevel } from '../factories/catalogue.ts';
import { createCoachedClass } from '../factories/coaching.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createLinkedClass, createPublishedSheet } from '../factories/match-day.ts';
import { createEvent } from '../factories/news.ts';
import { createAdmin, createFamily, createParent } from '../factories/users.ts';
import { createMatch, createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { buildEntry, putSheet } from '../match-day/requests.ts';
import { arrangeScoring, createEvent as createMatchEvent } from '../scoring/scoring-client.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const repeatCall = (count, create) => Array.from({ length: count }, (_, index) => create(index));
const runScan = async (scan) => scan.run(await loadContext(server.dependencies));

/** Adds `memberCount` children of different families to the team and to its training class. */
async function createMembers(team, memberCount) {
  const { id: classId } = await createLinkedClass(server, team);
  return Promise.all(
    repeatCall(memberCount, async () => {
      const { child } = await createFamily(server);
      await createEnrolment(server, { childId: child.id, classId });
      await createTeamMember(server, team, child);
      return child;
    }),
  );
}

/** `arrange` stores `rowCount` items and returns the action, which writes their rows to `table`. */
const CASES = {
  'publishing a team sheet': {
    table: 'notifications',
    async arrange(rowCount) {
      const schoolMatch = await createSchoolMatch(server);
      const children = await createMembers(schoolMatch.team, rowCount);
      const entries = children.map((child, index) => buildEntry(child, index + 1));
      return () => putSheet(server, schoolMatch, entries).expect(204);
    },
  },
  'adding team members': {
    table: 'teamMembers',
    async arrange(rowCount) {
      const { coach, team } = await createSchoolMatch(server);
      const childIds = (await createMembers(team, rowCount)).map((child) => child.id);
      await server.database.deleteFrom('teamMembers').execute();
      return () =>
        server.request(coach).post(`/teams/${team.id}/members`).send({ childIds }).expect(204);
    },
  },
  'marking the match-day roll': {
    table: 'matchAttendance',
    async arrange(rowCount) {
      server.clock.setVenueTime('2027-02-06');
      const { coach, team, match } = await createSchoolMatch(server);
      const marks = (await createMembers(team, rowCount)).map((child) => ({
        childId: child.id,
        isPresent: true,
        markedAt: server.clock.getNow(),
      }));
      const path = `/matches/${match.id}/teams/${team.id}/roll`;
      return () => server.request(coach).put(path).send({ marks }).expect(204);
    },
  },
  'uploading match events': {
    table: 'matchEvents',
    async arrange(rowCount) {
      const { uploadEvents } = await arrangeScoring(server);
      return () => uploadEvents(repeatCall(rowCount, () => createMatchEvent())).expect(204);
    },
  },
  'entering a result': {
    table: 'notifications',
    async arrange(rowCount) {
      const { team, enterResult } = await arrangeScoring(server);
      await createMembers(team, rowCount);
      return () => enterResult({ homeGoals: 9, awayGoals: 7 }).expect(204);
    },
  },
  'importing a draw with changed times': {
    table: 'notifications',
    async arrange(rowCount) {
      const admin = await createAdmin(server);
      const { competition, team, opponent } = await createSchoolMatch(server);
      await createMembers(team, 1);
      const rounds = repeatCall(rowCount, (index) => index + 2);
      await Promise.all(rounds.map((round) => createMatch(server, team, opponent, { round })));
      const rows = rounds.map((round) => `${round},6/2/27,11am,Wattle Bay,Kingsford`);
      const file = Buffer.from(['Round,Date,Time,Home,Away', ...rows].join('\n'));
      const path = `/admin/competitions/${competition.id}/draw`;
      return () => server.request(admin).post(path).attach('file', file, 'draw.csv').expect(200);
    },
  },
  'recording an assessment': {
    table: 'assessmentSkills',
    async arrange(rowCount) {
      const { coach, child, program } = await createCoachedClass(server);
      const skillNames = repeatCall(rowCount, (index) => `Skill ${index}`);
      const level = await createLevel(server, program, { name: 'Senior', order: 3 }, skillNames);
      const skills = level.skills.map((skill) => ({ skillId: skill.id, isAchieved: true }));
      const body = { id: randomUUID(), levelId: level.id, skills };
      return () =>
        server.request(coach).post(`/children/${child.id}/assessments`).send(body).expect(204);
    },
  },
  'reminding families to reply': {
    table: 'notifications',
    async arrange(rowCount) {
      server.clock.setVenueTime('2027-02-05');
      await createMembers((await createSchoolMatch(server)).team, rowCount);
      return () => runScan(replyReminderScan);
    },
  },
  'ending the memberships of selected players': {
    table: 'notifications',
    rowsPerItem: 2,
    async arrange(rowCount) {
      const { team, match } = await createSchoolMatch(server);
      await createPublishedSheet(server, match, team, await createMembers(team, rowCount));
      await server.database.updateTable('enrolments').set({ status: 'cancelled' }).execute();
      return () => runScan(endMembershipsScan);
    },
  },
  'reminding everyone of events': {
    table: 'broadcasts',
    async arrange(rowCount) {
      server.clock.setVenueTime('2027-03-11');
      await Promise.all(repeatCall(rowCount, () => createEvent(server)));
      return () => runScan(eventReminderScan);
    },
  },
  'storing notifications': {
    table: 'notifications',
    async arrange(rowCount) {
      const { id: userId } = await createParent(server);
      const context = await loadContext(server.dependencies);
      const notification = { userId, category: 'news', title: 'Pool closed', body: 'Back Monday' };
      return () => createNotifications(context, Array(rowCount).fill(notification));
    },
  },
};

async function countStatements({ arrange, table, rowsPerItem = 1 }, rowCount) {
  await server.reset();
  const statementCount = await server.countStatements(await arrange(rowCount));
  const writtenRows = await server.database.selectFrom(table).selectAll().execute();
  expect(writtenRows).toHaveLength(rowCount * rowsPerItem);
  return statementCount;
}

test.each(Object.entries(CASES))(
  '%s runs as many statements for 6 rows as for one',
  async (_name, testCase) => {
    expect(await countStatements(testCase, 6)).toBe(await countStatements(testCase, 1));
  },
);
