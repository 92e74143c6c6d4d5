import { readFileSync } from 'node:fs';
import { CompiledQuery } from 'kysely';
import { afterAll, beforeAll } from 'vitest';
import { seedDatabase } from '../../../dev/seed/seed-database.ts';
import { loadContext, runInTransaction } from '../../../src/context.ts';
import { createDatabase, createPool, type Database } from '../../../src/database/connection.ts';
import { createToken } from '../../../src/modules/auth/tokens.ts';
import { createParent } from '../../factories/users.ts';
import { TestServer } from '../../support/test-server.ts';
import { createExtraRecords, type SeedIds } from './extra-records.ts';
import type { Operation } from './openapi.ts';
import { encodeRequest, type RequestInput } from './request-input.ts';

const SEED_DATE = '2027-02-23';

const SEED_IDS_QUERY = readFileSync(new URL('seed-ids.sql', import.meta.url), 'utf8');

/** The API over the development seed. Each request is rolled back, so all see the same data. */
export class SeededServer {
  ids!: SeedIds;

  private readonly server = new TestServer();
  private database!: Database;
  private tokensByRole!: Record<string, string>;
  private statements: string[] = [];

  async start(): Promise<void> {
    const { server } = this;
    await server.start();
    await server.reset();
    const pool = createPool(server.databaseUrl, server.dependencies.logger);
    this.database = createDatabase(pool, ({ query }) => void this.statements.push(query.sql));

    server.clock.setVenueTime(SEED_DATE);
    const context = await loadContext(server.dependencies);
    await runInTransaction(context, seedDatabase);

    const idsQuery = CompiledQuery.raw(SEED_IDS_QUERY, [context.now]);
    const { rows } = await server.database.executeQuery<SeedIds>(idsQuery);
    this.ids = { ...rows[0], ...(await createExtraRecords(server, rows[0]!)) };
    this.tokensByRole = {
      parent: await createToken(context, this.ids.parentId!),
      coach: await createToken(context, this.ids.coachId!),
      admin: await createToken(context, this.ids.adminId!),
      unconfirmed: (await createParent(server, { emailConfirmedAt: null })).token,
    };
  }

  async stop(): Promise<void> {
    await this.database.destroy();
    await this.server.stop();
  }

  /** Sends one request, by default as the first role that `operation` allows. */
  async send(operation: Operation, input: RequestInput) {
    const { path, headers, body } = encodeRequest(operation, input);
    const token = this.tokensByRole[input.role ?? operation.roles[0] ?? ''];
    const transaction = await this.database.startTransaction().execute();
    this.server.dependencies.database = transaction;
    this.server.logLines = [];
    this.statements = [];
    try {
      const response = await fetch(this.server.url + path, {
        method: operation.method,
        headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
        body,
      });
      const text = await response.text();
      return { status: response.status, text, statements: [...this.statements] };
    } finally {
      await transaction.rollback().execute();
    }
  }
}

/** Call at the top of a test file. Set TEST_LOGS=1 to print the errors that the server logs. */
export function useSeededServer(): SeededServer {
  const server = new SeededServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}
