import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { MailCatcher } from '../../dev/mail-catcher.ts';
import { createDatabase, createPool } from '../../src/database/connection.ts';
import { createLogger } from '../../src/logger.ts';
import { systemClock } from '../../src/time/clock.ts';
import { createInvoice, createPayingFamily } from '../factories/billing.ts';
import { createAdmin } from '../factories/users.ts';
import { createProductionEnvironment, findFreePort } from '../support/server-process.ts';
import { createAgent } from './support/deployment.ts';
import { useRelease } from './support/release.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { waitUntil } from './support/wait-until.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const release = useRelease();
const mailCatcher = new MailCatcher();
let databaseName, database, environment, server, migratedUsers;

beforeAll(async () => {
  databaseName = await createTemporaryDatabase();
  environment = {
    ...(await createProductionEnvironment()),
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: await mailCatcher.start(),
    SCAN_INTERVAL_MS: '250',
  };
  database = createDatabase(createPool(environment.DATABASE_URL, createLogger('silent')));
  await release.runScript(['migrate'], environment);
  migratedUsers = await database.selectFrom('userProfiles').select('email').execute();
  server = await release.startServer(environment);
});

afterAll(async () => {
  await server?.stop('SIGKILL');
  await mailCatcher.stop();
  await database.destroy();
  await dropDatabase(databaseName);
});

describe('the release', () => {
  test('has no development dependency', () => {
    const installedNames = ['tsx', 'vitest', 'smtp-server', 'cors', 'express'].filter((name) =>
      existsSync(join(release.directory, 'node_modules', name)),
    );

    expect(installedNames).toEqual(['express']);
  });

  test('contains no fake, seed or test login', () => {
    const pattern = /fake|\bseed|tumbleturn-demo|@example\.com|wattle ?bay|postgres:postgres/i;
    const filePaths = ['dist', 'migrations']
      .flatMap((name) =>
        readdirSync(join(release.directory, name), { recursive: true, withFileTypes: true }),
      )
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));

    expect(filePaths).toContain(join(release.directory, 'dist/main.js'));
    expect(filePaths.filter((path) => pattern.test(readFileSync(path, 'utf8')))).toEqual([]);
  });

  test('creates no account when it migrates', () => {
    expect(migratedUsers).toEqual([]);
  });
});

describe('startup', () => {
  test('without configuration fails with one line that names each required variable', async () => {
    await expect(release.runScript(['start'], {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^.*DATABASE_URL.*CODE_SECRET.*SMTP_URL.*MAIL_FROM.*\n$/),
    });
  });

  test('without PostgreSQL fails with one line that omits the password', async () => {
    const DATABASE_URL = `postgres://school:hunter2@127.0.0.1:${await findFreePort()}/aquatics`;

    const startup = release.runScript(['start'], { ...environment, DATABASE_URL });

    await expect(startup).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^(?!.*hunter2)Cannot connect to PostgreSQL.*\n$/),
    });
  });
});

test('the first administrator signs in with the emailed code', async () => {
  const email = 'jo@school.example';

  await release.runScript(['create-administrator', '--', email, 'Jo Mitchell'], environment);

  const [code] = await waitUntil(() => mailCatcher.mails[0].subject.match(/\d{6}/));
  const session = await createAgent(server).post('/auth/code/verify').send({ email, code });
  await createAgent(server, session.body).get('/admin/console').expect(200);
});

describe('without a payment adapter', () => {
  let parent, admin, invoices;

  beforeAll(async () => {
    const target = { database, clock: systemClock };
    ({ parent } = await createPayingFamily(target));
    admin = await createAdmin(target);
    invoices = {
      draft: await createInvoice(target, parent, { status: 'draft', dueDate: '2020-01-01' }),
      failed: await createInvoice(target, parent, { status: 'failed' }),
      paid: await createInvoice(target, parent),
    };
  });

  /** Every run of the scans deletes expired rate limits, so a run lies between two deletions. */
  async function waitForScanRun() {
    for (const key of ['before the run', 'after the run']) {
      await database.insertInto('rateLimits').values({ key, points: 1, expire: 1 }).execute();
      const query = database.selectFrom('rateLimits').select('key').where('key', '=', key);
      await waitUntil(async () => expect(await query.execute()).toEqual([]));
    }
  }

  test('each payment call answers payments_not_configured', async () => {
    const responses = await Promise.all([
      createAgent(server, parent)
        .post('/mandate/sessions')
        .send({ returnUrl: 'tumbleturn://payment-return' }),
      createAgent(server, parent).post(`/invoices/${invoices.failed.id}/retry`),
      createAgent(server, admin)
        .post(`/admin/invoices/${invoices.paid.id}/refunds`)
        .send({ amountCents: 100, reason: 'Pool closed' }),
      createAgent(server).post('/webhooks/payments').send({ events: [] }),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(
      responses.map(() => 'payments_not_configured'),
    );
  });

  test('no invoice changes', async () => {
    await waitForScanRun();

    const storedInvoices = await database
      .selectFrom('invoices')
      .selectAll()
      .orderBy('number')
      .execute();
    expect(storedInvoices).toEqual(Object.values(invoices));
  });
});

test('on SIGTERM it refuses connections, finishes an open request and exits with 0', async () => {
  const instance = await release.startServer(environment);
  onTestFinished(() => instance.stop('SIGKILL'));
  const openRequest = createRequest(`${instance.url}/auth/code/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(openRequest, 'continue');

  const exit = instance.stop('SIGTERM');
  await waitUntil(() => expect(fetch(`${instance.url}/health`)).rejects.toThrow());
  openRequest.end(JSON.stringify({ email: 'priya@school.example' }));

  const [response] = await once(openRequest, 'response');
  await exit;
  expect(response.statusCode).toBe(204);
  expect(instance.child.exitCode).toBe(0);
});
