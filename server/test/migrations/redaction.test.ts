import { expect, test } from 'vitest';
import { createFamily } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { createEarlierSchema } from '../support/earlier-schema.ts';

const TABLES = ['userProfiles', 'children', 'notifications', 'broadcasts'];

async function createEarlierData() {
  const target = await createEarlierSchema('0014_redaction');
  const { database, clock } = target;
  const { coach, team, match } = await createSchoolMatch(target);
  const { child } = await createFamily(target);
  await createTeamMember(target, team, child);
  const message = {
    category: 'events',
    body: 'Round 1',
    subjectType: 'match',
    subjectId: match.id,
  };
  const notifications = ["Anika Nair can't play", 'Changed: 15A Girls v Kingsford'].map(
    (title) => ({ ...message, title, userId: coach.id, createdAt: clock.getNow() }),
  );
  await database.insertInto('notifications').values(notifications).execute();
  await database
    .insertInto('broadcasts')
    .values({ ...message, title: 'Pool closed', audienceType: 'everyone' })
    .execute();
  return { ...target, child };
}

test('stored accounts, children, notifications and broadcasts keep their values', async () => {
  const { database, migrate } = await createEarlierData();
  const listRows = () =>
    Promise.all(
      TABLES.map((table) => database.selectFrom(table).selectAll().orderBy('id').execute()),
    );
  const expectedRows = await listRows();

  expect(await migrate()).toContain('0014_redaction');

  expect(await listRows()).toMatchObject(expectedRows);
});

test("a coach's stored notification about a child is linked to that child", async () => {
  const { database, migrate, child } = await createEarlierData();

  await migrate();

  const query = database.selectFrom('notifications').select('namedChildId').orderBy('sequence');
  expect(await query.execute()).toEqual([{ namedChildId: child.id }, { namedChildId: null }]);
});
