import { EventEmitter } from 'node:events';
import type { PushGateway, PushOptions } from '../src/gateways/push-gateway.ts';

export interface RecordedPush extends PushOptions {
  userId: string;
  title: string;
  body: string;
}

/** Records pushes in memory and emits 'push' for each. */
export class FakePushGateway extends EventEmitter<{ push: [RecordedPush] }> implements PushGateway {
  readonly registeredTokens = new Set<string>();
  readonly pushes: RecordedPush[] = [];
  /** Calls of `send`, including the failed ones. */
  attemptCount = 0;
  isUnavailable = false;

  async register(deviceToken: string): Promise<void> {
    this.assertAvailable();
    this.registeredTokens.add(deviceToken);
  }

  async send(userId: string, title: string, body: string, options: PushOptions): Promise<void> {
    this.attemptCount += 1;
    this.assertAvailable();
    const push = { userId, title, body, ...options };
    this.pushes.push(push);
    this.emit('push', push);
  }

  listPushes(userId: string): RecordedPush[] {
    return this.pushes.filter((push) => push.userId === userId);
  }

  private assertAvailable(): void {
    if (this.isUnavailable) throw new Error('FakePushGateway.isUnavailable is true');
  }
}
