import express from 'express';
import supertest from 'supertest';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AutomaticSettlement, SETTLEMENT_DELAY_MS } from '../../dev/automatic-settlement.ts';
import { createControlRouter } from '../../dev/control-router.ts';
import { MailCatcher } from '../../dev/mail-catcher.ts';
import { startFakeHarness } from '../fake-payment-gateway/fake-harness.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

let harness;
let controls;
let app;

beforeEach(async () => {
  harness = await startFakeHarness();
  const dependencies = {
    ...server.dependencies,
    clock: harness.clock,
    paymentGateway: harness.gateway,
  };
  controls = {
    ...dependencies,
    mailCatcher: new MailCatcher(),
    automaticSettlement: new AutomaticSettlement(dependencies, false),
    runScans: vi.fn(),
  };
  app = express().use('/dev', createControlRouter(controls));
});
afterEach(async () => {
  controls.automaticSettlement.stop();
  await harness.stop();
});

function postCommand(command) {
  return supertest(app).post('/dev').type('form').send(command);
}

async function createDebit() {
  await harness.gateway.chargeInvoice('invoice', {
    idempotencyKey: 'key',
    providerMethodId: 'method',
    amountCents: 2500,
    description: 'Invoice 1001',
  });
  return harness.gateway.getLastPayment();
}

test('the page shows mail as text', async () => {
  controls.mailCatcher.mails.push({ to: 'a@example.com', subject: '<b>Code</b>', text: '123456' });

  const { text } = await supertest(app).get('/dev').expect(200);

  expect(text).toContain('&#60;b&#62;Code');
});

test('advance_clock moves the clock and runs the scans', async () => {
  await postCommand({ command: 'advance_clock', hours: 48 }).expect(303);

  expect((await supertest(app).get('/dev')).text).toContain('Wed 27 Jan, 9:00 am');
  expect(controls.runScans).toHaveBeenCalledOnce();
});

test('fail_payment fails the debit', async () => {
  const payment = await createDebit();

  await postCommand({ command: 'fail_payment', id: payment.providerPaymentId }).expect(303);

  expect(payment.status).toBe('failed');
});

test('an unknown command is refused', async () => {
  expect((await postCommand({ command: 'unknown' })).status).toBe(422);
});

test('automatic settlement pays a debit after the delay', async () => {
  const payment = await createDebit();
  await postCommand({ command: 'toggle_settlement' }).expect(303);

  harness.clock.advance(SETTLEMENT_DELAY_MS);

  await vi.waitFor(() => expect(harness.webhookRequests).toHaveLength(1), { timeout: 10_000 });
  expect(payment.status).toBe('paid');
});
