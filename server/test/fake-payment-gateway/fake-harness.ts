import { buffer } from 'node:stream/consumers';
import { closeHttpServer, getServerPort, openHttpServer } from '../../src/http/listen.ts';
import type { GatewayHarness, WebhookRequest } from '../support/payment-gateway-contract.ts';
import { TestClock } from '../support/test-clock.ts';
import { FakePaymentGateway } from './fake-payment-gateway.ts';
import { TEST_ACCOUNTS } from './test-accounts.ts';

/** A FakePaymentGateway whose webhooks go to a receiver that only records them. */
export async function startFakeHarness() {
  const webhookRequests: WebhookRequest[] = [];
  const receiver = await openHttpServer(0, '127.0.0.1');
  receiver.on('request', async (request, response) => {
    webhookRequests.push({ rawBody: await buffer(request), headers: request.headers });
    response.end();
  });
  const clock = new TestClock();
  const webhookUrl = `http://127.0.0.1:${getServerPort(receiver)}`;
  const gateway = await FakePaymentGateway.start({ webhookUrl, clock });

  const harness = {
    gateway,
    webhookRequests,
    submitMandateForm: (url, type) => gateway.submitMandateForm(url, TEST_ACCOUNTS[type]),
    submitCardCheckout: (url) => gateway.submitCardCheckout(url),
    confirmMandate: (providerMethodId) => gateway.confirmMandate(providerMethodId),
    settlePayment: (providerPaymentId) => gateway.settlePayment(providerPaymentId),
    disconnect: () => void (gateway.isUnavailable = true),
    async stop() {
      await gateway.stop();
      await closeHttpServer(receiver);
    },
  } satisfies GatewayHarness;
  return { ...harness, clock };
}
