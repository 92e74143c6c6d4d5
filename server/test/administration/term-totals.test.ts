import { expect, test } from 'vitest';
import { mergeTermTotals, selectTermTotals } from '../../src/modules/administration/term-totals.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createClass } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { createEnrolledFamily, createWaitingFamily } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function getTotals(termId: string) {
  return selectTermTotals(server.database, termId).executeTakeFirstOrThrow();
}

test('merging leaves one row with the same totals', async () => {
  const { id: classId, termId } = (await client.enrolAndPay({ capacity: 1 })).classRow;
  await createWaitingFamily(server, { classId });

  await Promise.all([mergeTermTotals(server.database), mergeTermTotals(server.database)]);

  expect(await server.database.selectFrom('termTotals').selectAll().execute()).toEqual([
    {
      termId,
      classCount: 1,
      capacity: 1,
      enrolledCount: 1,
      waitingCount: 1,
      heldCount: 1,
      collectedCents: 25_000,
    },
  ]);
});

test('a cancelled enrolment is subtracted', async () => {
  const { id: classId, termId } = await createClass(server);
  const { parent, enrolment } = await createEnrolledFamily(server, { classId });

  await server.request(parent).post(`/enrolments/${enrolment.id}/cancel`).send({});

  expect(await getTotals(termId)).toMatchObject({ enrolledCount: 0, heldCount: 0 });
});

test("a deleted account's enrolment is subtracted", async () => {
  const { id: classId, termId } = await createClass(server);
  const { parent } = await createEnrolledFamily(server, { classId, status: 'completed' });

  await server.request(parent).delete('/me').expect(204);

  expect(await getTotals(termId)).toMatchObject({ enrolledCount: 0, heldCount: 0 });
});

test('a change of capacity replaces the earlier capacity', async () => {
  const { termId } = await createClass(server, { capacity: 8 });

  await server.database.updateTable('classes').set({ capacity: 5 }).execute();

  expect(await getTotals(termId)).toMatchObject({ classCount: 1, capacity: 5 });
});
