import supertest from 'supertest';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startFakeHarness } from './fake-harness.ts';
import { TEST_CARDS } from './test-accounts.ts';

const returnUrl = 'tumbleturn://payment-return';
const BANK_DETAILS = {
  accountName: 'Priya Nair',
  bsb: '000000',
  accountNumber: '000123456',
  agreement: 'on',
};

let harness;
let gateway;

beforeEach(async () => {
  harness = await startFakeHarness();
  gateway = harness.gateway;
});
afterEach(() => harness.stop());

function createMandateSession(fullName = 'Priya Nair') {
  const options = { email: 'priya@example.com', fullName, sellerName: 'School', returnUrl };
  return gateway.createMandateSession('parent', options);
}

function createCheckoutSession() {
  const options = { idempotencyKey: 'key', amountCents: 24_000, description: 'Camp', returnUrl };
  return gateway.createCardCheckoutSession('invoice', options);
}

function postForm(session, values) {
  return supertest(session.url).post('').type('form').send(values);
}

test('the direct debit form delivers its webhook and then returns to the app', async () => {
  const response = await postForm(await createMandateSession(), BANK_DETAILS);

  expect(response.headers.location).toBe(`${returnUrl}?result=completed`);
  expect(harness.webhookRequests).toHaveLength(1);
});

test('cancelling returns to the app and creates no mandate', async () => {
  const response = await postForm(await createMandateSession(), { action: 'cancel' });

  expect(response.headers.location).toBe(`${returnUrl}?result=cancelled`);
  expect(gateway.mandates).toEqual([]);
});

test('the direct debit form requires the agreement', async () => {
  const response = await postForm(await createMandateSession(), { ...BANK_DETAILS, agreement: '' });

  expect(response.text).toContain('Tick the box');
  expect(gateway.mandates).toEqual([]);
});

test("the form escapes the parent's name", async () => {
  const { url } = await createMandateSession('"><b>Priya');

  const response = await supertest(url).get('').expect(200);

  expect(response.text).not.toContain('<b>');
});

test('a checkout that is submitted twice is paid once', async () => {
  const session = await createCheckoutSession();
  const card = { cardNumber: TEST_CARDS.paying, expiry: '12/34', securityCode: '123' };

  await Promise.all([postForm(session, card), postForm(session, card)]);

  expect(gateway.getTotals().paidCents).toBe(24_000);
});

test('a declined card shows its error and pays nothing', async () => {
  const card = { cardNumber: TEST_CARDS.declined, expiry: '12/34', securityCode: '123' };

  const response = await postForm(await createCheckoutSession(), card);

  expect(response.text).toContain('Your card was declined');
  expect(gateway.payments).toEqual([]);
});
