import { screen, waitFor } from '@testing-library/react-native';
import { PAID_INVOICE } from '../../../../test/billingFixtures';
import { ENROLMENT } from '../../../../test/enrolmentFixtures';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { EnrolmentDetailScreen } from './EnrolmentDetailScreen';

const PATH = '/enrolments/enrolment-1';
const pendingUntil = '2027-02-25T15:30:00+11:00';

function renderEnrolment(overrides, responses = {}) {
  return renderScreen(EnrolmentDetailScreen, {
    params: { enrolmentId: ENROLMENT.id },
    responses: { [`GET ${PATH}`]: { ...ENROLMENT, ...overrides }, ...responses },
  });
}

function renderWithPreview(effect) {
  return renderEnrolment(
    {},
    { [`GET ${PATH}/cancellation`]: { effect, amountCents: 17_500 }, [`POST ${PATH}/cancel`]: '' },
  );
}

test.each([
  [{ status: 'active' }, 'Anika is enrolled'],
  [{ status: 'waitlisted', waitlistPos: 2 }, 'Anika is 2nd on the waitlist'],
  [{ pendingReason: 'awaiting_mandate' }, 'Waiting for your bank'],
  [{ pendingReason: 'waitlist_offer', pendingUntil }, /held until Thu 25 Feb, 3:30 pm/],
  [{ pendingReason: 'payment_failed', pendingUntil }, /Pay before then to keep it/],
  [
    { pendingReason: 'awaiting_card', pendingUntil },
    /held until 3:30 pm. It's confirmed as soon as/,
  ],
  [{ status: 'cancelled', cancellationReason: 'offer_expired' }, /wasn't accepted in time/],
  [{ status: 'completed' }, 'This ended on 6 Apr 2027.'],
])('describes %j', async (overrides, expectedText) => {
  await renderEnrolment(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['void', /You won't be charged the \$175.00/],
  ['refund', /We'll refund the \$175.00/],
  ['no_refund', /the \$175.00 you paid isn't refunded/],
])('states the effect %s before cancelling', async (effect, expectedText) => {
  const { requests } = await renderWithPreview(effect);

  await pressButton('Cancel enrolment');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(requests.map(({ operation }) => operation)).not.toContain(`POST ${PATH}/cancel`);
});

test('a confirmed cancellation sends the effect that was shown', async () => {
  const { requests } = await renderWithPreview('refund');
  await pressButton('Cancel enrolment');
  await screen.findByText(/We'll refund/);

  await pressButton('Cancel enrolment');

  await screen.findByText('Enrolment cancelled');
  const request = requests.find(({ operation }) => operation === `POST ${PATH}/cancel`);
  expect(request.body).toEqual({ expectedEffect: 'refund' });
});

test('declines an offer after a confirmation', async () => {
  const decline = jest.fn(() => '');
  await renderEnrolment({ pendingReason: 'waitlist_offer' }, { [`POST ${PATH}/decline`]: decline });
  await pressButton('Decline');

  await pressButton('Decline spot');

  await waitFor(() => expect(decline).toHaveBeenCalledTimes(1));
});

test('the next session is not one that the child will miss', async () => {
  const [session] = ENROLMENT.sessions;
  const laterSession = { ...session, id: 'session-2', date: '2027-03-09' };

  await renderEnrolment({ sessions: [{ ...session, isAbsenceReported: true }, laterSession] });

  expect(await screen.findByText('9 Mar')).toBeOnTheScreen();
});

test('"View direct debit" opens the direct debit', async () => {
  const { navigationActions } = await renderEnrolment({ pendingReason: 'awaiting_mandate' });

  await pressButton('View direct debit');

  expect(navigationActions).toMatchObject([{ payload: { name: 'DirectDebitSetup' } }]);
});

test('a cancelled enrolment promises the refund of a debit that is processing', async () => {
  const invoice = { ...PAID_INVOICE, status: 'processing', deferredRefundCents: 5000 };

  await renderEnrolment(
    { status: 'cancelled', canCancel: false, invoice },
    { 'GET /invoices/invoice-1': invoice },
  );

  expect(await screen.findByText(/We'll refund \$50.00/)).toBeOnTheScreen();
});

test('a camp enrolment lists what to bring', async () => {
  const offering = { ...ENROLMENT.offering, id: 'camp-1', kind: 'camp', weekday: null };

  await renderEnrolment(
    { offering, sessions: [] },
    {
      'GET /camps/camp-1': { whatToBring: ['Two towels'] },
      'GET /camps/camp-1/eligibility': { items: [] },
    },
  );

  expect(await screen.findByText('Two towels')).toBeOnTheScreen();
});

test('reports an absence', async () => {
  await renderEnrolment({}, { [`PUT ${PATH}/absences/session-1`]: '' });

  await pressButton("Can't go, 2 March");

  expect(await screen.findByText('Anika is away on 2 Mar')).toBeOnTheScreen();
});
