import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PaymentGateway } from '../../../src/gateways/payment-gateway.ts';
import type { PushGateway } from '../../../src/gateways/push-gateway.ts';
import { closeHttpServer, getServerPort, openHttpServer } from '../../../src/http/listen.ts';
import { WebhookSender } from '../../fake-payment-gateway/webhook-sender.ts';

interface Gateways {
  paymentGateway: PaymentGateway;
  pushGateway: PushGateway;
}

interface RelayedCall {
  gatewayName: keyof Gateways;
  methodName: string;
  parameters: unknown[];
}

/** Serves the fakes over loopback, so that server processes share them and they outlive a SIGKILL. */
export class GatewayRelay {
  url!: string;
  private httpServer!: Server;
  private heldReplies: (() => void)[] | null = null;

  constructor(private readonly gateways: Gateways) {}

  get heldReplyCount(): number {
    return this.heldReplies?.length ?? 0;
  }

  async start(): Promise<void> {
    this.httpServer = await openHttpServer(0, '127.0.0.1');
    this.httpServer.on('request', (request, response) => this.handleCall(request, response));
    this.url = `http://127.0.0.1:${getServerPort(this.httpServer)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.httpServer, 100);
  }

  /** Until `releaseReplies`, each call takes effect but its caller keeps waiting. */
  holdReplies(): void {
    this.heldReplies = [];
  }

  releaseReplies(): void {
    for (const sendReply of this.heldReplies ?? []) sendReply();
    this.heldReplies = null;
  }

  private async handleCall(request: IncomingMessage, response: ServerResponse): Promise<void> {
    let body: string;
    try {
      const { gatewayName, methodName, parameters } = (await json(request)) as RelayedCall;
      const gateway = this.gateways[gatewayName];
      const result = await Reflect.apply(Reflect.get(gateway, methodName), gateway, parameters);
      body = JSON.stringify({ result });
    } catch (error) {
      response.statusCode = 502;
      body = String(error);
    }
    if (this.heldReplies) this.heldReplies.push(() => response.end(body));
    else response.end(body);
  }
}

/** The gateways of a server process, whose methods call the GatewayRelay at `relayUrl`. */
export function createRelayedGateways(relayUrl: string, webhookSecret: string): Gateways {
  function createMethod(gatewayName: keyof Gateways, methodName: string) {
    return async <Result>(...parameters: unknown[]): Promise<Result> => {
      const call: RelayedCall = { gatewayName, methodName, parameters };
      const response = await fetch(relayUrl, { method: 'POST', body: JSON.stringify(call) });
      if (!response.ok) throw new Error(await response.text());
      return ((await response.json()) as { result: Result }).result;
    };
  }

  const webhooks = new WebhookSender(relayUrl, webhookSecret);
  return {
    paymentGateway: {
      createMandateSession: createMethod('paymentGateway', 'createMandateSession'),
      chargeInvoice: createMethod('paymentGateway', 'chargeInvoice'),
      revokeMandate: createMethod('paymentGateway', 'revokeMandate'),
      createCardCheckoutSession: createMethod('paymentGateway', 'createCardCheckoutSession'),
      refundPayment: createMethod('paymentGateway', 'refundPayment'),
      findPayment: createMethod('paymentGateway', 'findPayment'),
      findRefund: createMethod('paymentGateway', 'findRefund'),
      parseWebhook: (rawBody, headers) => webhooks.parseRequest(rawBody, headers),
    },
    pushGateway: {
      register: createMethod('pushGateway', 'register'),
      send: createMethod('pushGateway', 'send'),
    },
  };
}
