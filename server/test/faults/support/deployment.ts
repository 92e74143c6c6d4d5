import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/databases.ts';
import { FakePushGateway } from '../../../dev/fake-push-gateway.ts';
import { createDatabase, createPool, type Database } from '../../../src/database/connection.ts';
import { createLogger } from '../../../src/logger.ts';
import { FakePaymentGateway } from '../../fake-payment-gateway/fake-payment-gateway.ts';
import {
  findFreePort,
  startServerProcess,
  type ServerProcess,
} from '../../support/server-process.ts';
import { TestClock } from '../../support/test-clock.ts';
import { GatewayRelay } from './gateway-relay.ts';

const ENTRY_POINT_PATH = fileURLToPath(new URL('instance-main.ts', import.meta.url));

/** A supertest agent that sends the token of `user`, or no token. */
export function createAgent(instance: { url: string }, user?: { token: string }) {
  const agent = supertest.agent(instance.url);
  return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
}

/** Server processes that share a database, a clock and the fakes. Set TEST_LOGS=1 for their logs. */
export class Deployment {
  readonly clock = new TestClock();
  readonly pushGateway = new FakePushGateway();
  paymentGateway!: FakePaymentGateway;
  relay!: GatewayRelay;
  database!: Database;
  /** Nothing listens on it until a test starts a MailCatcher there. */
  smtpPort!: number;

  private databaseUrl!: string;
  private readonly instances = new Set<ServerProcess>();

  async start(databaseUrl: string): Promise<void> {
    this.databaseUrl = databaseUrl;
    this.database = createDatabase(createPool(databaseUrl, createLogger('silent')));
    this.smtpPort = await findFreePort();
    // Webhooks are held, because `settlePayments` chooses the instances that receive them.
    this.paymentGateway = await FakePaymentGateway.start({ webhookUrl: '', clock: this.clock });
    this.paymentGateway.webhooks.isHolding = true;
    this.relay = new GatewayRelay(this);
    await this.relay.start();
  }

  async stop(): Promise<void> {
    await this.killInstances();
    await this.relay.stop();
    await this.paymentGateway.stop();
    await this.database.destroy();
  }

  async startInstance(): Promise<ServerProcess> {
    const instance = await startServerProcess(['--import', 'tsx', ENTRY_POINT_PATH], {
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${this.smtpPort}`,
      SCAN_INTERVAL_MS: '250',
      LOG_LEVEL: process.env.TEST_LOGS ? 'error' : 'silent',
      RELAY_URL: this.relay.url,
      WEBHOOK_SECRET: this.paymentGateway.webhooks.secret,
      START_INSTANT: this.clock.getNow().toISOString(),
    });
    this.instances.add(instance);
    return instance;
  }

  async killInstances(): Promise<void> {
    await Promise.all([...this.instances].map((instance) => instance.stop('SIGKILL')));
    this.instances.clear();
  }

  /** Advances the test's clock and the clock of every instance. */
  async advanceTime(durationMs: number): Promise<void> {
    this.clock.advance(durationMs);
    const path = `/clock/${this.clock.getNow().toISOString()}`;
    await this.requestAll((agent) => agent.put(path).expect(204));
  }

  /** Settles every processing payment, and posts each webhook to every instance at once. */
  async settlePayments(): Promise<void> {
    const { webhooks } = this.paymentGateway;
    await this.paymentGateway.settleProcessingPayments();
    for (const event of webhooks.queuedEvents.splice(0)) {
      const { body, headers } = webhooks.createSignedRequest([event]);
      await this.requestAll((agent) =>
        agent.post('/webhooks/payments').set(headers).send(body).expect(204),
      );
    }
  }

  /** The queued and running jobs of `taskName` that have an attempt left or in progress. */
  async listJobs(taskName: string) {
    const { rows } = await sql<{ lastError: string | null }>`
      select last_error from graphile_worker.jobs
      where task_identifier = ${taskName} and (attempts < max_attempts or locked_at is not null)
    `.execute(this.database);
    return rows;
  }

  /** Ends the backoff of every failed job. The queue reads PostgreSQL's clock, not the test's. */
  async skipRetryDelays(): Promise<void> {
    await sql`
      select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at => now()
      )`.execute(this.database);
  }

  private async requestAll(send: (agent: supertest.Agent) => supertest.Test): Promise<void> {
    await Promise.all([...this.instances].map((instance) => send(createAgent(instance))));
  }
}

/** Call at the top of a test file. The tests of the file share one database and one clock. */
export function useDeployment(): Deployment {
  const deployment = new Deployment();
  let databaseName: string;
  beforeAll(async () => {
    databaseName = await createTemporaryDatabase(inject('templateDatabaseName'));
    await deployment.start(getDatabaseUrl(databaseName));
  });
  afterAll(async () => {
    await deployment.stop();
    await dropDatabase(databaseName);
  });
  return deployment;
}
