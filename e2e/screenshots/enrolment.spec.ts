import { createMandate } from '../../server/test/factories/billing.ts';
import { createCamp, createClass } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createChild, createFamily } from '../../server/test/factories/users.ts';
import {
  openCamp,
  openClass,
  submitCardForm,
  submitDirectDebitForm,
} from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';

const MID_TERM_TIME = new Date('2027-02-22T09:00:00+11:00');

test.describe('the seed', () => {
  test.use({ dataSet: 'seed' });

  test('Programs, a class and a camp', async ({ openApp }) => {
    const phone = await openApp('priya@example.com');
    await phone.tapTab('Children');
    await phone.tapButton(/Anika/);
    await phone.captureScreen('enrolment-child-list', {
      subject: phone.getButton(/^Show \d+ past/),
    });
    await phone.tapButton('Back');

    await phone.tapTab('Programs');
    await phone.captureScreen('enrolment-programs');
    await phone.tapButton('Term:');
    await phone.captureScreen('enrolment-programs-terms');
    await phone.tapButton('Close');

    await phone.getControl('radio', 'Swimming').click();
    await phone.selectOption('Child', 'For Rohan');
    await phone.captureScreen('enrolment-programs-child');
    await phone.tapButton('Sharks');
    await phone.captureScreen('enrolment-class');
    await phone.captureScreen('enrolment-class-end', {
      subject: phone.getText("What they'll work on"),
    });
    await phone.tapButton('Back');

    await phone.getControl('radio', 'Camps').click();
    await phone.selectOption('Child', 'For Anika');
    await phone.captureScreen('enrolment-camps');
    await phone.tapButton('Water polo camp');
    await phone.captureScreen('enrolment-camp');
    await phone.captureScreen('enrolment-camp-end', { subject: phone.getText('What to bring') });
    await phone.tapButton('Enrol Anika');
    await phone.captureScreen('enrolment-confirm-camp');
    await phone.tapButton('By enrolling');
    await phone.captureScreen('enrolment-terms');
  });
});

test('a returning parent enrols, reports an absence and cancels', async ({ server, openApp }) => {
  server.clock.setNow(MID_TERM_TIME);
  const { parent } = await createFamily(server);
  await createMandate(server, parent);
  await createClass(server, { startTime: '16:15', durationMin: 90 });
  await server.database.updateTable('settings').set({ enrolmentTerms: 'Be on time.' }).execute();
  const phone = await openApp(parent);
  await openClass(phone);
  await phone.tapButton('Enrol Anika');
  await phone.captureScreen('enrolment-confirm');
  await phone.captureScreen('enrolment-confirm-end', {
    subject: phone.getText('Change of plans?'),
  });
  await phone.tapButton('Enrol and pay');
  await expect(phone.getText('Anika is in!')).toBeVisible();
  await phone.captureScreen('enrolment-result');

  await phone.tapButton('View enrolment');
  await phone.tapButton("Can't go, 2 March");
  await expect(phone.getText('The coach knows')).toBeVisible();
  await phone.captureScreen('enrolment-active');
  await phone.captureScreen('enrolment-sessions', { subject: phone.getText('The coach knows') });
  await phone.tapButton('Cancel enrolment');
  await expect(phone.getButton('Keep the spot')).toBeVisible();
  await phone.captureScreen('enrolment-cancel');
  await phone.tapButton('Cancel enrolment');
  await expect(phone.getText('You cancelled this.')).toBeVisible();
  await phone.captureScreen('enrolment-cancelled');
});

test('a waitlist, an offer, a new mandate and a failed debit', async ({ server, openApp }) => {
  server.clock.setNow(MID_TERM_TIME);
  const name = 'Goalkeeper and centre-forward development clinic';
  const { id: classId } = await createClass(server, { name, capacity: 1, weekday: 3 });
  const enrolledFamily = await createFamily(server);
  const enrolment = await createEnrolment(server, { childId: enrolledFamily.child.id, classId });
  const { parent } = await createFamily(server, { firstName: 'Alexandria-Josephine' });
  await createChild(server, parent, { firstName: 'Bo', dob: '2023-05-01' });
  const phone = await openApp(parent);
  await openClass(phone, name);
  await phone.getControl('radio', 'Bo').click();
  await phone.captureScreen('enrolment-class-outside-ages');
  await phone.getControl('radio', 'Alexandria').click();
  await phone.captureScreen('enrolment-class-full');
  await phone.tapButton('Join waitlist');
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.captureScreen('enrolment-result-waitlist');
  await phone.tapButton('View enrolment');
  await phone.captureScreen('enrolment-waitlisted');

  await phone.page.request.post(`${server.url}/enrolments/${enrolment.id}/cancel`, {
    headers: { Authorization: `Bearer ${enrolledFamily.parent.token}` },
    data: {},
  });
  await expect(phone.getButton('Accept spot')).toBeVisible();
  await phone.captureScreen('enrolment-offer');
  await phone.tapButton('Decline');
  await phone.captureScreen('enrolment-decline');
  await phone.tapButton('Not yet');
  await phone.tapButton('Accept spot');
  await phone.captureScreen('enrolment-confirm-no-mandate');
  await phone.captureScreen('enrolment-confirm-no-mandate-end', {
    subject: phone.getButton('Direct debit agreement'),
  });
  await phone.tapButton('Set up direct debit');
  await submitDirectDebitForm(phone);
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.tapButton('View enrolment');
  await phone.captureScreen('enrolment-awaiting-mandate');

  await expect.poll(() => server.paymentGateway.payments).toHaveLength(1);
  await server.paymentGateway.failPayment(server.paymentGateway.getLastPayment().providerPaymentId);
  await expect(phone.getButton('Fix payment')).toBeVisible();
  await phone.captureScreen('enrolment-payment-failed');
});

test('empty, offline, and a camp paid by card', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  await createCamp(server, { whatToBring: ['Swimmers', 'Two towels', 'Lunch and snacks'] });
  const phone = await openApp(parent);
  await phone.tapTab('Programs');
  await phone.captureScreen('enrolment-programs-empty');
  await phone.selectOption('Day', 'Sunday');
  await expect(phone.getText('No classes match')).toBeVisible();
  await phone.captureScreen('enrolment-programs-no-match');
  await openCamp(phone);
  await phone.tapButton('Enrol Anika');
  await expect(phone.getButton('Enrol and pay')).toBeVisible();

  await phone.goOffline();
  await phone.tapButton('Enrol and pay');
  await phone.tapButton('Back');
  await phone.captureScreen('enrolment-camp-offline');
  await phone.goOnline();

  await phone.tapButton('Enrol Anika');
  await phone.tapButton('Enrol and pay');
  await phone.getHostedForm().getByRole('button', { name: 'Cancel' }).click();
  await expect(phone.getText('Waiting for your card payment')).toBeVisible();
  await phone.captureScreen('enrolment-awaiting-card');

  await phone.tapButton('Pay $240.00 by card');
  await submitCardForm(phone);
  await expect(phone.getText('Anika is in!')).toBeVisible();
  await phone.tapButton('View enrolment');
  await phone.captureScreen('enrolment-camp-active', { subject: phone.getText('What to bring') });
});

test('a family without children', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openApp(parent);
  await expect(phone.getText('No enrolments yet')).toBeVisible();
  await server.database.deleteFrom('children').execute();
  await phone.tapTab('Children');
  await expect(phone.getText('No children yet')).toBeVisible();
  await phone.captureScreen('children-empty');
});

test('a class that is cancelled after it was listed', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  await createClass(server);
  const phone = await openApp(parent);
  await phone.tapTab('Programs');
  await expect(phone.getButton('15A Girls squad')).toBeVisible();
  await server.database
    .updateTable('classes')
    .set({ cancelledAt: server.clock.getNow() })
    .execute();
  await phone.tapButton('15A Girls squad');
  await expect(phone.getText('This class is cancelled')).toBeVisible();
  await phone.captureScreen('enrolment-class-cancelled');
});
