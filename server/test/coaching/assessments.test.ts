import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createLevel, createProgram } from '../factories/catalogue.ts';
import { createCoachedClass, createPromotion } from '../factories/coaching.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let coach, parent, child, junior, intermediate, enrolment;

beforeEach(async () => {
  server.clock.setVenueTime('2027-02-09', '08:00');
  ({ coach, parent, child, junior, intermediate, enrolment } = await createCoachedClass(server));
});

function postAssessment(body) {
  return server
    .request(coach)
    .post(`/children/${child.id}/assessments`)
    .send({ id: randomUUID(), levelId: junior.id, ...body });
}

function setFirstSkill(isAchieved) {
  return postAssessment({ skills: [{ skillId: junior.skills[0].id, isAchieved }] }).expect(204);
}

async function getProgress() {
  const response = await server.request(parent).get(`/children/${child.id}/progress`).expect(200);
  return response.body.disciplines[0];
}

function getForm() {
  return server
    .request(coach)
    .get(`/children/${child.id}/assessment-form`)
    .query({ discipline: 'water_polo' });
}

async function listPushTitles() {
  await server.runJobs();
  return server.pushGateway.listPushes(parent.id).map((push) => push.title);
}

async function createDivingLevel() {
  return createLevel(server, await createProgram(server, { discipline: 'diving' }));
}

test('the first placement counts as a promotion', async () => {
  await postAssessment({}).expect(204);

  expect((await getProgress()).levelHistory).toMatchObject([
    { levelName: 'Junior', date: '2027-02-09' },
  ]);
  expect(await listPushTitles()).toEqual(['Anika is starting at Junior']);
});

test('a promotion changes the level and adds a point to the history', async () => {
  await createPromotion(server, child, junior);

  await postAssessment({ promotedToLevelId: intermediate.id }).expect(204);

  expect(await getProgress()).toMatchObject({
    level: {
      name: 'Intermediate',
      position: 2,
      levelCount: 2,
      isRecentPromotion: true,
      isEnrolledAtLevel: false,
    },
    levelHistory: [{ levelName: 'Junior' }, { levelName: 'Intermediate' }],
  });
});

test('a promotion notifies the parent, with the child as the subject', async () => {
  await createPromotion(server, child, junior);

  await postAssessment({ promotedToLevelId: intermediate.id });

  expect(await server.database.selectFrom('notifications').selectAll().execute()).toMatchObject([
    {
      userId: parent.id,
      title: 'Anika moved up to Intermediate!',
      subjectType: 'child',
      subjectId: child.id,
    },
  ]);
});

test("a promotion keeps the child's class", async () => {
  await createPromotion(server, child, junior);

  await postAssessment({ promotedToLevelId: intermediate.id }).expect(204);

  expect(await server.database.selectFrom('enrolments').selectAll().execute()).toEqual([enrolment]);
});

test('a promotion that is sent twice at once is stored and notified once', async () => {
  await createPromotion(server, child, junior);
  const body = { id: randomUUID(), promotedToLevelId: intermediate.id };

  await Promise.all([postAssessment(body).expect(204), postAssessment(body).expect(204)]);

  expect((await getProgress()).levelHistory).toHaveLength(2);
  expect(await listPushTitles()).toHaveLength(1);
});

test('a correction to a lower level is a new assessment, and is not celebrated', async () => {
  await createPromotion(server, child, intermediate);

  await postAssessment({ levelId: intermediate.id, promotedToLevelId: junior.id }).expect(204);

  expect((await getProgress()).level).toMatchObject({ name: 'Junior', isRecentPromotion: false });
  expect(await listPushTitles()).toEqual(["Anika's level is now Junior"]);
});

test('an assessment of a level that the child has left is refused', async () => {
  await createPromotion(server, child, intermediate);

  const response = await postAssessment({ note: 'Good session' });

  expect(response.body).toMatchObject({
    code: 'assessment_level_outdated',
    values: { levelName: 'Intermediate' },
  });
});

test('skills and notes send no notification', async () => {
  await createPromotion(server, child, junior);

  await setFirstSkill(true);

  expect(await listPushTitles()).toEqual([]);
});

test('a skill keeps its first date when it is ticked again', async () => {
  await setFirstSkill(true);
  server.clock.setVenueTime('2027-02-16');

  await setFirstSkill(true);

  expect((await getProgress()).skills.map((skill) => skill.achievedDate)).toEqual([
    '2027-02-09',
    null,
  ]);
});

test('a later assessment can untick a skill', async () => {
  await setFirstSkill(true);

  await setFirstSkill(false);

  expect((await getProgress()).skills[0].achievedDate).toBeNull();
});

test('a renamed skill keeps its tick', async () => {
  await setFirstSkill(true);

  await server.database
    .updateTable('skills')
    .set({ name: 'Lob' })
    .where('id', '=', junior.skills[0].id)
    .execute();

  expect((await getProgress()).skills[0]).toMatchObject({
    name: 'Lob',
    achievedDate: '2027-02-09',
  });
});

test('the parent reads the notes, newest first', async () => {
  await postAssessment({ note: 'Strong legs' });
  await postAssessment({ note: ' Great passing ' });

  expect((await getProgress()).notes).toMatchObject([
    { text: 'Great passing', coachName: 'Sam Okafor', date: '2027-02-09' },
    { text: 'Strong legs' },
  ]);
});

test('an assessment with nothing in it is refused', async () => {
  await createPromotion(server, child, junior);

  expect((await postAssessment({ promotedToLevelId: junior.id })).body.code).toBe(
    'assessment_empty',
  );
});

test("another level's skill is refused", async () => {
  const response = await postAssessment({
    skills: [{ skillId: intermediate.skills[0].id, isAchieved: true }],
  });

  expect(response.body.code).toBe('assessment_skill_unknown');
});

test('a promotion into another discipline is refused', async () => {
  const response = await postAssessment({ promotedToLevelId: (await createDivingLevel()).id });

  expect(response.body.code).toBe('assessment_level_unavailable');
});

test('a promotion to an archived level is refused', async () => {
  await server.database
    .updateTable('levels')
    .set({ archivedAt: server.clock.getNow() })
    .where('id', '=', intermediate.id)
    .execute();

  const response = await postAssessment({ promotedToLevelId: intermediate.id });

  expect(response.body.code).toBe('assessment_level_unavailable');
});

test('a coach cannot assess a discipline in which they do not coach the child', async () => {
  const response = await postAssessment({ levelId: (await createDivingLevel()).id });

  expect(response.status).toBe(404);
});

test.each([
  ['2027-05-04', 200],
  ['2027-05-05', 403],
])(
  'for a term that ended on 6 April, the form on %s has status %i',
  async (date, expectedStatus) => {
    server.clock.setVenueTime(date);
    await server.database
      .updateTable('authTokens')
      .set({ lastUsedAt: server.clock.getNow() })
      .execute();

    expect((await getForm()).status).toBe(expectedStatus);
  },
);

test('the form holds the current and next levels and the ticked skills', async () => {
  await setFirstSkill(true);

  expect((await getForm()).body).toMatchObject({
    currentLevelId: junior.id,
    nextLevelId: intermediate.id,
    levels: [
      { skills: [{ achievedDate: '2027-02-09' }, { achievedDate: null }] },
      { name: 'Intermediate' },
    ],
  });
});
