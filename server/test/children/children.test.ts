import { describe, expect, test } from 'vitest';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createFamily, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const CHILD_INPUT = {
  firstName: 'Rohan',
  lastName: "O'Neil",
  dob: '2019-03-15',
  swimmingAbility: 'beginner',
};

const addChild = (parent, overrides = {}) =>
  server
    .request(parent)
    .post('/children')
    .send({ ...CHILD_INPUT, ...overrides });

const editChild = (parent, child, overrides = {}) =>
  server
    .request(parent)
    .put(`/children/${child.id}`)
    .send({ ...CHILD_INPUT, ...overrides });

const getMedicalNotes = async (parent, child) =>
  (await server.request(parent).get(`/children/${child.id}/medical-notes`)).body.medicalNotes;

describe('adding', () => {
  test('a child reads back with the same date of birth', async () => {
    const parent = await createParent(server);
    const { body: child } = await addChild(parent);

    const response = await server.request(parent).get(`/children/${child.id}`);

    expect(response.body).toEqual({ ...CHILD_INPUT, id: child.id, age: 7, hasMedicalNotes: false });
  });

  // It is 25 January 2027 at the venue and still 24 January in UTC.
  test.each([
    ['2025-01-25', 200],
    ['2025-01-26', 422],
    ['2007-01-26', 200],
    ['2007-01-25', 422],
    ['2030-01-01', 422],
    ['2019-02-30', 422],
  ])('dob %s gets status %i', async (dob, expectedStatus) => {
    const response = await addChild(await createParent(server), { dob });

    expect(response.status).toBe(expectedStatus);
  });

  test('a name with an emoji and an apostrophe reads back unchanged', async () => {
    const parent = await createParent(server);
    const name = { firstName: 'Zoë 🏊‍♀️', lastName: "D'Arcy-O’Neil" };
    await addChild(parent, name).expect(200);

    expect((await server.request(parent).get('/children')).body).toMatchObject([name]);
  });

  test('a repeated request adds one child', async () => {
    const parent = await createParent(server);

    const responses = await Promise.all([addChild(parent), addChild(parent)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('twins can both be added', async () => {
    const parent = await createParent(server);
    await addChild(parent);

    expect((await addChild(parent, { firstName: 'Ravi' })).status).toBe(200);
  });
});

describe('editing', () => {
  test('a changed date of birth must give an age from 2 to 19', async () => {
    const { parent, child } = await createFamily(server);

    const response = await editChild(parent, child, { dob: '2000-01-01' });

    expect(response.body.errors).toMatchObject([{ field: 'dob', code: 'child_age_out_of_range' }]);
  });

  test('a child who has turned 20 can still be renamed', async () => {
    const { parent, child } = await createFamily(server, { dob: '2006-06-01' });

    const response = await editChild(parent, child, { dob: '2006-06-01' });

    expect(response.body).toMatchObject({ firstName: 'Rohan', age: 20 });
  });
});

describe('medical notes', () => {
  test('the child has only a flag, and the notes have their own request', async () => {
    const parent = await createParent(server);

    const { body: child } = await addChild(parent, { medicalNotes: 'Asthma' });

    expect(child.hasMedicalNotes).toBe(true);
    expect(JSON.stringify(child)).not.toContain('Asthma');
    expect(await getMedicalNotes(parent, child)).toBe('Asthma');
  });

  test.each([
    ['omitted', undefined, 'Asthma'],
    ['blank', '  ', null],
  ])('an edit with the notes %s', async (_name, medicalNotes, expectedNotes) => {
    const { parent, child } = await createFamily(server, { medicalNotes: 'Asthma' });

    await editChild(parent, child, { medicalNotes }).expect(200);

    expect(await getMedicalNotes(parent, child)).toBe(expectedNotes);
  });
});

describe('deleting', () => {
  test.each([
    { status: 'active' },
    { status: 'pending_payment', pendingReason: 'awaiting_mandate' },
    { status: 'waitlisted', waitlistPos: 1 },
  ])('an enrolment that is $status refuses it and names the class', async (enrolment) => {
    const { parent, child } = await createFamily(server);
    const { id: classId } = await createClass(server, { name: 'Dolphins' });
    await createEnrolment(server, { childId: child.id, classId, ...enrolment });

    const response = await server.request(parent).delete(`/children/${child.id}`);

    expect(response.body).toMatchObject({
      code: 'child_has_enrolment',
      values: { className: 'Dolphins' },
    });
  });

  test('a camp booking refuses it and names the camp', async () => {
    const { parent, child } = await createFamily(server);
    await createEnrolment(server, { childId: child.id, campId: (await createCamp(server)).id });

    const response = await server.request(parent).delete(`/children/${child.id}`);

    expect(response.body.values.className).toBe('Water polo camp');
  });

  test.each(['completed', 'cancelled'])('an enrolment that is %s allows it', async (status) => {
    const { parent, child } = await createFamily(server);
    const { id: classId } = await createClass(server);
    await createEnrolment(server, { childId: child.id, classId, status });

    await server.request(parent).delete(`/children/${child.id}`).expect(204);

    expect((await server.request(parent).get(`/children/${child.id}`)).status).toBe(404);
  });

  test('deleting the only child does not restart Profile Setup', async () => {
    const { parent, child } = await createFamily(server);

    await server.request(parent).delete(`/children/${child.id}`);

    const { body: profile } = await server.request(parent).get('/me');
    expect(profile).toMatchObject({ childCount: 0, setupStep: null });
  });
});
