import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { createClass } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import {
  createAdmin,
  createChild,
  createCoach,
  createFamily,
  createParent,
} from '../factories/users.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';
import { createDeletionSupport } from './support.ts';

const server = useTestServer();
const { deleteAccount, listRows, sendClassNotice } = createDeletionSupport(server);

async function listInboxBodies(user) {
  return (await loadInbox(server, user)).map((notification) => notification.body);
}

/** Sam Okafor queues `body` for a class that has a child of `parent` and one of `reader`. */
async function queueNotice(parent, body) {
  const coach = await createCoach(server);
  const { id: classId } = await createClass(server, { coachId: coach.id });
  const child = await createChild(server, parent, { firstName: 'Wanda', lastName: 'Kowalczyk' });
  const other = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId });
  await createEnrolment(server, { childId: other.child.id, classId });
  await sendClassNotice(coach, classId, body);
  return { reader: other.parent, classId, child };
}

async function deliverNotice(parent, body) {
  const notice = await queueNotice(parent, body);
  await server.runJobs();
  return notice;
}

function editProfile(user, changes) {
  const { fullName, mobile, emergencyName, emergencyPhone } = user;
  server.clock.advance(MINUTE_MS);
  return server
    .request(user)
    .put('/me')
    .send({ fullName, mobile, emergencyName, emergencyPhone, ...changes })
    .expect(200);
}

function editChild(parent, child, changes) {
  server.clock.advance(MINUTE_MS);
  return server
    .request(parent)
    .put(`/children/${child.id}`)
    .send({ ...child, ...changes })
    .expect(200);
}

test('a notice loses the name while it is still queued', async () => {
  const parent = await createParent(server);
  const { reader } = await queueNotice(parent, 'Well done Wanda Kowalczyk');

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Well done (removed)')]);
});

test.each(['Wanda Kowalczyk', 'WANDA KOWALCZYK'])(
  'a notice loses %s for a name that was entered in lower case',
  async (name) => {
    const parent = await createParent(server, { fullName: 'wanda kowalczyk' });
    const { reader, child } = await deliverNotice(parent, `Thanks, ${name}`);
    await editChild(parent, child, { firstName: 'Zofia' });

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Thanks, (removed)')]);
  },
);

test.each(["Anna d'Arcy", 'Fatima al-Rashid', 'Anna de Vries'])(
  'a notice loses the name %s as it was entered',
  async (fullName) => {
    const parent = await createParent(server, { fullName });
    const { reader } = await deliverNotice(parent, `Thanks, ${fullName}`);

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Thanks, (removed)')]);
  },
);

test('a notice loses a name whose capitals were corrected afterwards', async () => {
  const parent = await createParent(server, { fullName: 'priya nair' });
  const { reader } = await deliverNotice(parent, 'Thanks, Priya Nair');
  await editProfile(parent, { fullName: 'Priya Nair' });

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Thanks, (removed)')]);
});

test('a notice loses a name after an edit that left the name unchanged', async () => {
  const parent = await createParent(server);
  const { reader, child } = await deliverNotice(parent, 'Priya Nair drives Wanda Kowalczyk');
  await editProfile(parent, { mobile: '0491 570 313' });
  await editChild(parent, child, { swimmingAbility: 'advanced' });

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([
    expect.stringContaining('(removed) drives (removed)'),
  ]);
});

test.each([
  ['name', { fullName: 'Aquatic Centre' }],
  ['mobile', { mobile: '0491 570 313' }],
  ['emergency contact', { emergencyName: 'Aquatic Centre', emergencyPhone: '0491 570 313' }],
])('a notice keeps the words that a parent later enters as their %s', async (_field, changes) => {
  const body = 'Ring the Aquatic Centre on 0491 570 313';
  const parent = await createParent(server);
  const { reader } = await deliverNotice(parent, body);
  await editProfile(parent, changes);

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining(body)]);
});

test.each([
  ['queued', queueNotice],
  ['delivered', deliverNotice],
])(
  "a %s notice keeps the words that a parent later enters as a child's name",
  async (_state, sendNotice) => {
    const parent = await createParent(server);
    const { reader, child } = await sendNotice(parent, 'Meet at the Aquatic Centre');
    await editChild(parent, child, { firstName: 'Aquatic', lastName: 'Centre' });

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Aquatic Centre')]);
  },
);

test('a notice keeps words of the name that it does not write as a name', async () => {
  const parent = await createParent(server, { fullName: 'The Pool' });
  const { reader } = await deliverNotice(parent, 'The pool is closed');

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('The pool is closed')]);
});

test("a queued notice to another class keeps a namesake of the family's child", async () => {
  const parent = await createParent(server);
  await deliverNotice(parent, 'Bring a towel');
  const { reader } = await queueNotice(await createParent(server), 'Well done Wanda Kowalczyk');

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Wanda Kowalczyk')]);
});

test('a notice keeps a name of one word', async () => {
  const parent = await createParent(server, { fullName: 'Mum' });
  const { reader } = await deliverNotice(parent, 'Bring Mum or Dad');

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Bring Mum or Dad')]);
});

test('a notice keeps the name of the emergency contact', async () => {
  const parent = await createParent(server, { emergencyName: 'Sam Okafor' });
  const { reader } = await deliverNotice(parent, 'Bring a towel');

  await deleteAccount(parent).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('From Sam Okafor')]);
});

test('a notice is unchanged by a family that is not in the class', async () => {
  const { reader } = await deliverNotice(await createParent(server), 'The Pool is closed');

  await deleteAccount(await createParent(server, { fullName: 'The Pool' })).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('The Pool is closed')]);
});

test('a notice is unchanged by the deletion of a child who was added after it', async () => {
  const parent = await createParent(server);
  const { reader, classId } = await deliverNotice(parent, 'The Pool is closed');
  server.clock.setVenueTime('2027-01-26');
  const child = await createChild(server, parent, { firstName: 'The', lastName: 'Pool' });
  await createEnrolment(server, { childId: child.id, classId, status: 'cancelled' });

  await server.request(parent).delete(`/children/${child.id}`).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('The Pool is closed')]);
});

test("a notice keeps the namesake of a deleted coach's child", async () => {
  const { reader } = await deliverNotice(await createParent(server), 'Well done Wanda Kowalczyk');
  const coach = await createCoach(server, { fullName: 'Lee Tran' });
  await createChild(server, coach, { firstName: 'Wanda', lastName: 'Kowalczyk' });

  await deleteAccount(coach).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Wanda Kowalczyk')]);
});

test('a notice loses the signature of a deleted sender with a name of one word', async () => {
  const { parent: reader } = await createFamily(server);
  const sender = await createAdmin(server, { fullName: 'Jo' });
  await createAdmin(server);
  await server
    .request(sender)
    .post('/notices')
    .send({ audienceType: 'everyone', title: 'Hi', body: 'Go Jo!' });

  await deleteAccount(sender).expect(204);

  expect(await listInboxBodies(reader)).toEqual([
    expect.stringMatching(/Go Jo!\s+From \(removed\) to/),
  ]);
});

test('a notice loses a signature whose capitals were corrected afterwards', async () => {
  const { parent: reader } = await createFamily(server);
  const sender = await createAdmin(server, { fullName: 'jo reid' });
  await createAdmin(server);
  await server
    .request(sender)
    .post('/notices')
    .send({ audienceType: 'everyone', title: 'Hi', body: 'Bring a towel' });
  await editProfile(sender, { fullName: 'Jo Reid' });

  await deleteAccount(sender).expect(204);

  expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('From (removed) to')]);
});

test('a name with regular expression syntax can be deleted', async () => {
  const coach = await createCoach(server, { fullName: 'Jo (O\\Neil [*+?' });
  await server.database
    .insertInto('notifications')
    .values({
      userId: (await createParent(server)).id,
      category: 'classes',
      title: 'Notice',
      body: `From ${coach.fullName} to Dolphins`,
      createdAt: server.clock.getNow(),
    })
    .execute();

  await deleteAccount(coach).expect(204);

  expect(await listRows('notifications')).toMatchObject([{ body: 'From (removed) to Dolphins' }]);
});
