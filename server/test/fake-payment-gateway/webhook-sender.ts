import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { WebhookEvent } from '../../src/gateways/payment-gateway.ts';

const SIGNATURE_HEADER = 'x-fake-signature';
const DELIVERY_TIMEOUT_MS = 30_000;

export interface DeliveryOptions {
  isReversed?: boolean;
  /** Sends all events in one request. */
  isBatched?: boolean;
  /** Sends each request twice. */
  isDuplicated?: boolean;
}

/** Posts signed webhooks. A delivery rejects unless the receiver answers with a 2xx status. */
export class WebhookSender {
  /** While true, events wait in `queuedEvents` for `deliverQueued` or `dropQueued`. */
  isHolding = false;
  /** Held events and events whose delivery failed, oldest first. */
  readonly queuedEvents: WebhookEvent[] = [];
  /** Every event that was emitted, including the queued and the dropped ones. */
  readonly events: WebhookEvent[] = [];

  constructor(
    private readonly webhookUrl: string,
    readonly secret = randomBytes(32).toString('hex'),
  ) {}

  async emit(event: WebhookEvent): Promise<void> {
    this.events.push(event);
    if (this.isHolding) this.queuedEvents.push(event);
    else await this.deliverOrQueue([event]);
  }

  deliverQueued(options?: DeliveryOptions): Promise<void> {
    return this.deliverOrQueue(this.queuedEvents.splice(0), options);
  }

  dropQueued(): void {
    this.queuedEvents.length = 0;
  }

  /** Sends `events` whether or not they were sent before. */
  async deliver(events: WebhookEvent[], options: DeliveryOptions = {}): Promise<void> {
    if (events.length === 0) return;
    const orderedEvents = options.isReversed ? events.toReversed() : events;
    const batches = options.isBatched ? [orderedEvents] : orderedEvents.map((event) => [event]);
    for (const batch of batches) {
      await this.postBatch(batch);
      if (options.isDuplicated) await this.postBatch(batch);
    }
  }

  createSignedRequest(events: WebhookEvent[]) {
    const body = JSON.stringify({ events });
    const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: this.signBody(body) };
    return { body, headers };
  }

  parseRequest(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookEvent[] | null {
    const expected = Buffer.from(this.signBody(rawBody));
    const actual = Buffer.from(String(headers[SIGNATURE_HEADER]));
    if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return null;
    const reviveDate = (key: string, value: unknown) =>
      key === 'submittedAt' ? new Date(String(value)) : value;
    return JSON.parse(rawBody.toString(), reviveDate).events;
  }

  private signBody(body: Buffer | string): string {
    return createHmac('sha256', this.secret).update(body).digest('hex');
  }

  private async deliverOrQueue(events: WebhookEvent[], options?: DeliveryOptions): Promise<void> {
    try {
      await this.deliver(events, options);
    } catch (error) {
      this.queuedEvents.unshift(...events);
      throw error;
    }
  }

  private async postBatch(events: WebhookEvent[]): Promise<void> {
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      ...this.createSignedRequest(events),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`POST ${this.webhookUrl} returned ${response.status}: ${responseText}`);
    }
  }
}
