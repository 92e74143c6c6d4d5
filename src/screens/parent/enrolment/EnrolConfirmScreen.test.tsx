import { screen, waitFor } from '@testing-library/react-native';
import { QUOTE } from '../../../../test/enrolmentFixtures';
import { createProblem, NETWORK_ERROR } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { EnrolConfirmScreen } from './EnrolConfirmScreen';

const NO_MANDATE = { id: null, status: 'none', isUsable: false, last4: null, createdAt: null };

function renderQuote(quote, responses = {}, configureDevice = undefined) {
  return renderScreen(EnrolConfirmScreen, {
    params: { childId: 'child-1', classId: 'class-1' },
    responses: {
      'GET /enrolment-quote': quote,
      'GET /settings': { enrolmentTerms: 'Arrive ten minutes early.' },
      ...responses,
    },
    configureDevice,
  });
}

function listBodies(requests, operation) {
  return requests.filter((request) => request.operation === operation).map(({ body }) => body);
}

test('sends the displayed total as expectedAmountCents', async () => {
  const { requests, navigationActions } = await renderQuote(QUOTE, {
    'POST /enrolments': { id: 'enrolment-1', checkoutUrl: null },
  });

  await pressButton('Enrol and pay $50.00');

  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect(listBodies(requests, 'POST /enrolments')).toMatchObject([{ expectedAmountCents: 5000 }]);
});

test('shows the new total after a mismatch and waits for another confirmation', async () => {
  const quotes = [QUOTE, { ...QUOTE, amountCents: 6000 }];
  const { requests } = await renderQuote(() => quotes.shift(), {
    'POST /enrolments': createProblem(409, 'quote_changed', { values: { amountCents: 6000 } }),
  });

  await pressButton('Enrol and pay $50.00');

  expect(await screen.findByRole('button', { name: 'Enrol and pay $60.00' })).toBeEnabled();
  expect(screen.getByText(/The total is now \$60.00/)).toBeOnTheScreen();
  expect(listBodies(requests, 'POST /enrolments')).toHaveLength(1);
});

test('abandoning the direct debit form enrols nobody', async () => {
  const { requests } = await renderQuote(
    { ...QUOTE, mandate: NO_MANDATE },
    { 'GET /mandate': NO_MANDATE, 'POST /mandate/sessions': { url: 'https://pay.test/form' } },
    (device) => device.hostedForm.open.mockResolvedValue('cancelled'),
  );

  await pressButton('Set up direct debit and enrol');

  expect(await screen.findByText(/nothing is booked or charged/)).toBeOnTheScreen();
  expect(listBodies(requests, 'POST /enrolments')).toEqual([]);
});

test('the direct debit agreement can be read before the first direct debit is set up', async () => {
  await renderQuote({ ...QUOTE, mandate: NO_MANDATE });

  await pressButton(/Direct debit agreement/);

  expect(await screen.findByText('What you authorise')).toBeOnTheScreen();
});

test('a waitlist offer is accepted, not enrolled again', async () => {
  const operation = 'POST /enrolments/offer-1/accept';
  const { requests, navigationActions } = await renderQuote(
    { ...QUOTE, action: 'accept_offer', enrolment: { id: 'offer-1' } },
    { [operation]: { id: 'offer-1', checkoutUrl: null } },
  );

  await pressButton('Accept and pay $50.00');

  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect(listBodies(requests, operation)).toHaveLength(1);
});

test('an overlap names the other class and disables acceptance', async () => {
  const refusal = { code: 'enrolment_overlap', className: 'Dolphins' };
  await renderQuote({ ...QUOTE, action: 'accept_offer', enrolment: { id: 'offer-1' }, refusal });

  expect(await screen.findByText('This clashes with Dolphins.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
});

test('a class that has filled offers the waitlist', async () => {
  await renderQuote({ ...QUOTE, action: 'join_waitlist' });

  expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeEnabled();
});

test('joining the waitlist replaces the quote with the result', async () => {
  const { navigationActions } = await renderQuote(
    { ...QUOTE, action: 'join_waitlist' },
    { 'POST /waitlist-entries': { id: 'enrolment-1' } },
  );

  await pressButton('Join waitlist');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'REPLACE' }]));
});

test('a zero price needs no direct debit', async () => {
  await renderQuote({ ...QUOTE, amountCents: 0, paymentMethods: [], mandate: NO_MANDATE });

  expect(await screen.findByRole('button', { name: 'Enrol for free' })).toBeEnabled();
});

test("opens the school's terms", async () => {
  await renderQuote(QUOTE);

  await pressButton(/accept our terms/);

  expect(await screen.findByText('Arrive ten minutes early.')).toBeOnTheScreen();
});

test('offline, confirming is disabled with the reason', async () => {
  await renderQuote(QUOTE, { 'POST /enrolments': NETWORK_ERROR, 'GET /health': NETWORK_ERROR });

  await pressButton('Enrol and pay $50.00');

  expect(await screen.findByText("You're offline. Reconnect to enrol.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enrol and pay $50.00' })).toBeDisabled();
});
