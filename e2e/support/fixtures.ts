import { test as base, expect } from '@playwright/test';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../server/dev/databases.ts';
import {
  startDevelopmentServer,
  type DevelopmentServer,
} from '../../server/dev/development-server.ts';
import { prepareDatabase } from '../../server/dev/prepare-database.ts';
import { migrateDatabase } from '../../server/src/database/migrate.ts';
import { createToken } from '../../server/src/modules/auth/tokens.ts';
import { TestClock } from '../../server/test/support/test-clock.ts';
import { expectAccessible } from './accessibility.ts';
import { Phone } from './phone.ts';

/** A Tuesday afternoon. */
const SEED_TIME = new Date('2027-02-23T15:30:00+11:00');

/** A user from a factory, or the email of a user in the database. */
type User = { id: string; token: string } | string;

interface TestFixtures {
  /** `empty` starts when the factories' clock does, on 25 January 2027; `seed` at SEED_TIME. */
  dataSet: 'empty' | 'seed';
  /** The development server with a database of its own. The factories accept it. */
  server: DevelopmentServer;
  /** Opens the app on a new phone, signed in as `user` or signed out. Its last screen gets the accessibility check. */
  openApp(user?: User, options?: { sessionStorage?: Record<string, string> }): Promise<Phone>;
}

interface WorkerFixtures {
  getTemplateDatabase(dataSet: TestFixtures['dataSet']): Promise<string>;
}

async function getCredentials({ database, clock }: DevelopmentServer, user: User) {
  if (typeof user !== 'string') return { token: user.token, userId: user.id };
  const { id } = await database
    .selectFrom('userProfiles')
    .select('id')
    .where('email', '=', user)
    .executeTakeFirstOrThrow();
  return { token: await createToken({ database, now: clock.getNow() }, id), userId: id };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  dataSet: ['empty', { option: true }],

  getTemplateDatabase: [
    async ({}, use) => {
      const databaseNames = new Map<string, string>();
      await use(async (dataSet) => {
        if (!databaseNames.has(dataSet)) {
          databaseNames.set(dataSet, await createTemporaryDatabase());
          const databaseUrl = getDatabaseUrl(databaseNames.get(dataSet)!);
          if (dataSet === 'seed') await prepareDatabase(databaseUrl, SEED_TIME);
          else await migrateDatabase(databaseUrl);
        }
        return databaseNames.get(dataSet)!;
      });
      for (const databaseName of databaseNames.values()) await dropDatabase(databaseName);
    },
    { scope: 'worker' },
  ],

  server: async ({ dataSet, getTemplateDatabase }, use) => {
    const databaseName = await createTemporaryDatabase(await getTemplateDatabase(dataSet));
    const server = await startDevelopmentServer({
      databaseUrl: getDatabaseUrl(databaseName),
      port: 0,
      startsAt: dataSet === 'seed' ? SEED_TIME : new TestClock().getNow(),
    });
    await use(server);
    await server.stop();
    await dropDatabase(databaseName);
  },

  openApp: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext();
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      const phone = new Phone(page, server.url);
      phones.push(phone);
      const credentials = user && {
        credentials: JSON.stringify(await getCredentials(server, user)),
      };
      await phone.launch({ ...credentials, ...options?.sessionStorage });
      return phone;
    });
    for (const phone of phones) {
      await expectAccessible(phone.page);
      await phone.page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
