import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time/clock.ts';
import { createParent } from '../factories/users.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createIncorrectCode,
  createUserWithPassword,
  EMAIL,
  obtainCode,
  receiveCode,
  requestCode,
  signIn,
  verifyCode,
} from './support.ts';

const server = useTestServer();

async function failVerification(code, count) {
  for (let index = 0; index < count; index += 1) {
    await verifyCode(server, createIncorrectCode(code));
  }
}

describe('sending', () => {
  test('the code is in the subject and the body', async () => {
    const code = await obtainCode(server);

    expect(server.mailer.mails).toEqual([
      {
        to: EMAIL,
        subject: `${code} is your Tumbleturn sign-in code`,
        text: expect.stringContaining(code),
      },
    ]);
  });

  test('known and unknown emails get the same replies', async () => {
    await createParent(server, { email: EMAIL });
    const requestTwice = async (email) =>
      [await requestCode(server, email), await requestCode(server, email)].map(
        ({ status, body }) => ({ status, body }),
      );

    expect(await requestTwice('unknown@example.com')).toEqual(await requestTwice(EMAIL));
  });

  test.each([
    [59, 429],
    [60, 204],
  ])('a second request after %i s gets status %i', async (seconds, expectedStatus) => {
    await requestCode(server);
    server.clock.advance(seconds * SECOND_MS);

    expect((await requestCode(server)).status).toBe(expectedStatus);
  });

  test('concurrent requests send one mail', async () => {
    await Promise.all([requestCode(server), requestCode(server), requestCode(server)]);

    await server.runJobs();

    expect(server.mailer.mails).toHaveLength(1);
  });

  test('the job payload holds only the request ID', async () => {
    await requestCode(server);

    const jobLines = (await dumpDatabase(server.database)).filter((line) =>
      line.startsWith('_private_jobs'),
    );

    expect(jobLines).toEqual([expect.stringMatching(/"payload": \{"requestId": "[\w-]{36}"\}/)]);
  });

  test('neither the database nor the log holds the code', async () => {
    const code = await obtainCode(server);
    await verifyCode(server, code);

    const text = [...(await dumpDatabase(server.database)), ...server.logLines].join('\n');

    expect(text).not.toMatch(new RegExp(`(?<![\\w.])${code}(?!\\w)`));
  });

  test('a code requested during an SMTP outage arrives afterwards and works', async () => {
    server.mailer.isUnavailable = true;
    await requestCode(server).expect(204);
    await server.runJobs();
    server.clock.advance(HOUR_MS);
    server.mailer.isUnavailable = false;

    const code = await receiveCode(server);

    expect((await verifyCode(server, code)).status).toBe(200);
  });
});

describe('signing in', () => {
  test('a code signs in to the account of its email', async () => {
    const parent = await createParent(server, { email: EMAIL });

    const { body: session } = await verifyCode(server, await obtainCode(server));

    expect((await server.request(session).get('/me')).body.id).toBe(parent.id);
  });

  test('a confirmed account keeps its password', async () => {
    await createUserWithPassword(server);

    await verifyCode(server, await obtainCode(server));

    expect((await signIn(server)).status).toBe(200);
  });

  test('a new email becomes a confirmed parent', async () => {
    const { body: session } = await verifyCode(server, await obtainCode(server));

    const { body: profile } = await server.request(session).get('/me');

    expect(profile).toMatchObject({ email: EMAIL, role: 'parent', setupStep: 'details' });
  });

  test('a deactivated account is refused', async () => {
    await createParent(server, { email: EMAIL, deactivatedAt: server.clock.getNow() });

    const response = await verifyCode(server, await obtainCode(server));

    expect(response.body.code).toBe('account_deactivated');
  });

  test('a code works once, also under concurrent requests', async () => {
    const code = await obtainCode(server);

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, code)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422]);
  });

  test.each([
    [9, 200],
    [10, 422],
  ])('a code used after %i minutes gets status %i', async (minutes, expectedStatus) => {
    const code = await obtainCode(server);
    server.clock.advance(minutes * MINUTE_MS);

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  });

  test('a new request invalidates the previous code', async () => {
    const previousCode = await obtainCode(server);
    server.clock.advance(MINUTE_MS);
    await requestCode(server);

    expect((await verifyCode(server, previousCode)).body.code).toBe('code_expired');
  });
});

describe('attempt limits', () => {
  test.each([
    [4, 200],
    [5, 422],
  ])('the correct code after %i failures gets status %i', async (failureCount, expectedStatus) => {
    const code = await obtainCode(server);
    await failVerification(code, failureCount);

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  });

  test('only five of many concurrent attempts are compared', async () => {
    const incorrectCode = createIncorrectCode(await obtainCode(server));

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyCode(server, incorrectCode)),
    );

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  test('ten failures in an hour block a new code too', async () => {
    await failVerification(await obtainCode(server), 5);
    await failVerification(await obtainCode(server), 5);

    const response = await verifyCode(server, await obtainCode(server));

    expect(response.body.code).toBe('code_failure_limit');
  });

  test('the block ends after an hour', async () => {
    await failVerification(await obtainCode(server), 5);
    await failVerification(await obtainCode(server), 5);
    server.clock.advance(HOUR_MS);

    expect((await verifyCode(server, await obtainCode(server))).status).toBe(200);
  });
});

describe('expiry scan', () => {
  const countRows = async (table) =>
    (await server.database.selectFrom(table).selectAll().execute()).length;

  test('it deletes a token unused for 30 days and keeps a newer one', async () => {
    await createParent(server);
    server.clock.advance(30 * DAY_MS + 1);
    const activeUser = await createParent(server);

    await server.runBackgroundWork();

    const tokens = await server.database.selectFrom('authTokens').select('userId').execute();
    expect(tokens).toEqual([{ userId: activeUser.id }]);
  });

  test('it deletes codes and failures after a day', async () => {
    await failVerification(await obtainCode(server), 1);
    server.clock.advance(DAY_MS + 1);

    await server.runBackgroundWork();

    expect([await countRows('emailCodes'), await countRows('codeFailures')]).toEqual([0, 0]);
  });

  test('it deletes expired rate limits', async () => {
    await requestCode(server);
    await server.database.updateTable('rateLimits').set({ expire: 1 }).execute();

    await server.runBackgroundWork();

    expect(await countRows('rateLimits')).toBe(0);
  });
});
