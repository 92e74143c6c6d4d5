import type { RequestListener, Server } from 'node:http';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDevelopmentConfig } from '../../dev/config.ts';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { FakePushGateway } from '../../dev/fake-push-gateway.ts';
import { createApp } from '../../src/app.ts';
import { loadContext, type Dependencies } from '../../src/context.ts';
import { createDatabase, createPool, type Database } from '../../src/database/connection.ts';
import { closeHttpServer, getServerPort, openHttpServer } from '../../src/http/listen.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/logger.ts';
import { scans, tasks } from '../../src/registry.ts';
import { FakePaymentGateway } from '../fake-payment-gateway/fake-payment-gateway.ts';
import { FakeMailer } from './fake-mailer.ts';
import { resetDatabase } from './reset-database.ts';
import { TestClock } from './test-clock.ts';

/** The API on a loopback port with its own database. Jobs and scans run only on command. */
export class TestServer {
  url!: string;
  databaseUrl!: string;
  database!: Database;
  dependencies!: Dependencies;
  clock!: TestClock;
  mailer!: FakeMailer;
  paymentGateway!: FakePaymentGateway;
  pushGateway!: FakePushGateway;
  /** The JSON lines logged during the current test. */
  logLines: string[] = [];
  /** The SQL statements executed during the current test. */
  statementCount = 0;

  private databaseName!: string;
  private pool!: pg.Pool;
  private httpServer!: Server;
  private app!: RequestListener;

  async start(): Promise<void> {
    this.databaseName = await createTemporaryDatabase(inject('templateDatabaseName'));
    this.databaseUrl = getDatabaseUrl(this.databaseName);
    this.pool = createPool(this.databaseUrl, createLogger('silent'));
    this.database = createDatabase(this.pool, () => void (this.statementCount += 1));
    this.httpServer = await openHttpServer(0, '127.0.0.1');
    this.httpServer.on('request', (request, response) => this.app(request, response));
    this.url = `http://127.0.0.1:${getServerPort(this.httpServer)}`;
  }

  /** Empties the database and replaces the clock and the fakes. */
  async reset(overrides: Partial<Dependencies> = {}): Promise<void> {
    await resetDatabase(this.database);
    this.clock = new TestClock();
    this.mailer = new FakeMailer();
    await this.paymentGateway?.stop();
    this.paymentGateway = await FakePaymentGateway.start({
      webhookUrl: `${this.url}/webhooks/payments`,
      clock: this.clock,
    });
    this.pushGateway = new FakePushGateway();
    this.logLines = [];
    this.statementCount = 0;
    this.dependencies = {
      database: this.database,
      clock: this.clock,
      mailer: this.mailer,
      paymentGateway: this.paymentGateway,
      pushGateway: this.pushGateway,
      config: createDevelopmentConfig({ DATABASE_URL: this.databaseUrl }),
      logger: createLogger('info', { write: (line) => this.recordLogLine(line) }),
      ...overrides,
    };
    this.app = createApp(this.dependencies);
  }

  async stop(): Promise<void> {
    await this.paymentGateway?.stop();
    await closeHttpServer(this.httpServer);
    await this.pool.end();
    await dropDatabase(this.databaseName);
  }

  /** A supertest agent that sends the token of `user`, or no token. */
  request(user?: { token: string }) {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  /** The number of SQL statements that `action` executes. */
  async countStatements(action: () => PromiseLike<unknown>): Promise<number> {
    const initialCount = this.statementCount;
    await action();
    return this.statementCount - initialCount;
  }

  /** Runs every queued job once, including those that are waiting for a retry. */
  async runJobs(): Promise<void> {
    await sql`update graphile_worker._private_jobs set run_at = now()`.execute(this.database);
    await runOnce(createWorkerOptions(tasks, this.dependencies, this.pool));
  }

  /** Runs every scan and then every job. A scan that fails rejects. */
  async runBackgroundWork(): Promise<void> {
    for (const scan of scans) await scan.run(await loadContext(this.dependencies));
    await this.runJobs();
  }

  private recordLogLine(line: string): void {
    this.logLines.push(line);
    if (process.env.TEST_LOGS && line.includes('"stack"')) console.error(line);
  }
}

/** Call at the top of a test file. Set TEST_LOGS=1 to print the errors that the server logs. */
export function useTestServer(): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start());
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
