import { createClass } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { listEnrolments, openClass } from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';

test('a cancellation offers the capacity to the first waitlisted child', async ({
  server,
  openApp,
}) => {
  const { id: classId } = await createClass(server, { capacity: 1 });
  const enrolledFamily = await createFamily(server, { firstName: 'Mia' });
  await createEnrolment(server, { childId: enrolledFamily.child.id, classId });
  const { parent, child } = await createFamily(server);
  const waitingPhone = await openApp(parent);
  await openClass(waitingPhone);
  await waitingPhone.tapButton('Join waitlist');
  await expect(waitingPhone.getText('Anika is 1st on the waitlist')).toBeVisible();

  const cancellingPhone = await openApp(enrolledFamily.parent);
  await openClass(cancellingPhone);
  await cancellingPhone.tapButton('View enrolment');
  await cancellingPhone.tapButton('Cancel enrolment');
  await expect(cancellingPhone.getText("There's nothing to pay or refund.")).toBeVisible();
  await cancellingPhone.tapButton('Cancel enrolment');

  await expect.poll(() => server.pushGateway.listPushes(parent.id)).toHaveLength(1);
  expect(await listEnrolments(server, child)).toMatchObject([
    { status: 'pending_payment', pendingReason: 'waitlist_offer' },
  ]);
  await expect(waitingPhone.getText('A spot has opened up')).toBeVisible();
});
