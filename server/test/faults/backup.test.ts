import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { prepareDatabase } from '../../dev/prepare-database.ts';
import { SEED_PASSWORD } from '../../dev/seed/school/accounts.ts';
import { createDatabase, createPool } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { BillingRun } from './support/billing-run.ts';
import { createAgent, Deployment } from './support/deployment.ts';
import { usePrivateCluster } from './support/private-cluster.ts';
import { runProgram } from './support/run-program.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const cluster = usePrivateCluster();
const copy = new Deployment();
let copyUrl, originalRows, restoredRows, instance;

function runDocumentedCommand(program, environment) {
  const page = readFileSync(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const command = page.split('\n').find((line) => line.startsWith(`${program} `));
  const env = { ...environment, PATH: cluster.searchPath };
  return runProgram('sh', ['-c', command], { cwd: cluster.directory, env });
}

async function listRows(databaseUrl) {
  const database = createDatabase(createPool(databaseUrl, createLogger('silent')));
  return (await dumpDatabase(database).finally(() => database.destroy())).sort();
}

beforeAll(async () => {
  const originalUrl = await cluster.createDatabase('original');
  await prepareDatabase(originalUrl, copy.clock.getNow());
  copyUrl = await cluster.createDatabase('copy');

  await runDocumentedCommand('pg_dump', { DATABASE_URL: originalUrl });
  await runDocumentedCommand('pg_restore', { NEW_DATABASE_URL: copyUrl });

  originalRows = await listRows(originalUrl);
  restoredRows = await listRows(copyUrl);
  await copy.start(copyUrl);
  instance = await copy.startInstance();
});
afterAll(() => copy.stop());

test('the copy has every row of the original', () => {
  expect(originalRows.length).toBeGreaterThan(1000);
  expect(restoredRows).toEqual(originalRows);
});

test('the copy needs no migration', async () => {
  expect(await migrateDatabase(copyUrl)).toEqual([]);
});

test('an administrator signs in to the copy and finds a family by name', async () => {
  const session = await createAgent(instance)
    .post('/auth/login')
    .send({ email: 'jo@example.com', password: SEED_PASSWORD })
    .expect(200);

  const response = await createAgent(instance, session.body).get('/admin/families?search=Priya N');

  expect(response.body.items).toMatchObject([{ fullName: 'Priya Nair' }]);
});

test('the copy numbers and charges new invoices', async () => {
  const billingRun = await BillingRun.create(copy, 2);

  await billingRun.start();
  await billingRun.waitUntilDebited();
  await copy.settlePayments();

  await billingRun.expectPaidOnce();
});
