import type { DevelopmentServer } from '../server/dev/development-server.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ dataSet: 'seed' });

function listTodaysMarks({ database }: DevelopmentServer) {
  return database
    .selectFrom('attendance')
    .innerJoin('children', 'children.id', 'attendance.childId')
    .select(['firstName', 'present'])
    .where('sessionDate', '=', '2027-02-23')
    .orderBy('firstName')
    .execute();
}

test('marks made offline survive a restart and arrive on reconnection', async ({
  server,
  openApp,
}) => {
  const phone = await openApp('sam@example.com');
  await phone.tapButton('15A Girls squad');
  await expect(phone.getText('Anika Nair')).toBeVisible();
  await phone.goOffline();
  await phone.getControl('checkbox', 'Present: Anika Nair').click();
  await phone.getControl('checkbox', 'Absent: Anika Nair').click();
  await expect(phone.getText('1 mark will send when you reconnect')).toBeVisible();

  await phone.restart();
  await phone.tapButton('15A Girls squad');
  await expect(phone.getControl('checkbox', 'Absent: Anika Nair')).toBeChecked();
  await phone.tapButton('Mark 13 present, 1 absent');
  await expect(phone.getText('15 marks will send when you reconnect')).toBeVisible();
  expect(await listTodaysMarks(server)).toEqual([]);
  await phone.goOnline();

  await expect(phone.getText('Sent to the school')).toBeVisible();
  const marks = await listTodaysMarks(server);
  expect(marks).toHaveLength(15);
  expect(marks.filter(({ present }) => !present).map(({ firstName }) => firstName)).toEqual([
    'Anika',
    'Chloe',
  ]);
});

test('a refused mark is reported and does not block the rest', async ({ server, openApp }) => {
  const phone = await openApp('sam@example.com');
  await phone.tapButton('15A Girls squad');
  await expect(phone.getText('Billie Tran')).toBeVisible();
  await server.database
    .updateTable('enrolments')
    .set({ status: 'cancelled', endDate: '2027-02-23' })
    .where('status', '=', 'active')
    .where('childId', 'in', (eb) =>
      eb.selectFrom('children').select('id').where('firstName', '=', 'Billie'),
    )
    .execute();

  await phone.tapButton('Mark 14 present, 1 absent');

  await expect(phone.getText(/Billie Tran.*wasn't enrolled on that date/)).toBeVisible();
  await expect.poll(() => listTodaysMarks(server)).toHaveLength(14);
});

test('medical notes and contacts are shown but never stored on the phone', async ({ openApp }) => {
  const phone = await openApp('sam@example.com');
  await phone.tapButton('15A Girls squad');
  await phone.tapButton('Billie Tran');
  await phone.tapButton('Medical note and contacts');
  await expect(phone.getText('Anaphylaxis to peanuts')).toBeVisible();

  await phone.restart();

  const storedText = await phone.readAsyncStorage();
  expect(storedText).toContain('Billie');
  expect(storedText).not.toMatch(/Anaphylaxis|Linh Tran/);
});
