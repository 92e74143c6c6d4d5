import type { Database } from '../src/database/connection.ts';
import type { FakePaymentGateway } from '../test/fake-payment-gateway/fake-payment-gateway.ts';
import type { AutomaticSettlement } from './automatic-settlement.ts';
import type { FakePushGateway } from './fake-push-gateway.ts';
import type { MailCatcher } from './mail-catcher.ts';
import type { OffsetClock } from './offset-clock.ts';

/** What the control page shows and changes. */
export interface Controls {
  database: Database;
  clock: OffsetClock;
  mailCatcher: MailCatcher;
  pushGateway: FakePushGateway;
  paymentGateway: FakePaymentGateway;
  automaticSettlement: AutomaticSettlement;
  runScans(): Promise<void>;
}
