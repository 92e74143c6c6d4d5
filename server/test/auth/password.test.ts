import { describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/modules/auth/rate-limits.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createIncorrectCode,
  createUserWithPassword,
  EMAIL,
  obtainCode,
  requestCode,
  signIn,
  verifyCode,
} from './support.ts';

const server = useTestServer();

const NEW_PASSWORD = 'a different passphrase';

const resetPassword = (code, password = NEW_PASSWORD) =>
  server.request().post('/auth/password/reset').send({ email: EMAIL, code, password });

async function failSignIn(count) {
  for (let index = 0; index < count; index += 1) await signIn(server, EMAIL, 'incorrect');
}

describe('sign-in', () => {
  test('an incorrect password and an unknown email get the same reply', async () => {
    await createUserWithPassword(server);

    const knownResponse = await signIn(server, EMAIL, 'incorrect');
    const unknownResponse = await signIn(server, 'unknown@example.com', 'incorrect');

    expect(knownResponse.body).toMatchObject({ status: 422, code: 'credentials_incorrect' });
    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  test('an account with no password accepts none', async () => {
    await createParent(server, { email: EMAIL });

    expect((await signIn(server)).body.code).toBe('credentials_incorrect');
  });

  test('a deactivated account is refused', async () => {
    await createUserWithPassword(server, { deactivatedAt: server.clock.getNow() });

    expect((await signIn(server)).body.code).toBe('account_deactivated');
  });

  test('sign-out revokes only the token of the request', async () => {
    const firstSession = await createUserWithPassword(server);
    const { body: secondSession } = await signIn(server);

    await server.request(firstSession).post('/auth/signout');

    expect((await server.request(firstSession).get('/me')).status).toBe(401);
    expect((await server.request(secondSession).get('/me')).status).toBe(200);
  });
});

describe('rate limits', () => {
  test('ten failures block the password of that email', async () => {
    await createUserWithPassword(server);
    await failSignIn(10);

    const response = await signIn(server);

    expect(response.body).toMatchObject({
      code: 'rate_limited',
      values: { retryAfterMinutes: 15 },
    });
  });

  test('a blocked password leaves code sign-in available', async () => {
    await createUserWithPassword(server);
    await failSignIn(11);

    expect((await verifyCode(server, await obtainCode(server))).status).toBe(200);
  });

  test('a blocked email does not block another on the same IP address', async () => {
    await createUserWithPassword(server, { email: 'priya@example.com' });
    await failSignIn(11);

    expect((await signIn(server, 'priya@example.com')).status).toBe(200);
  });

  test('a successful sign-in resets the failure count', async () => {
    await createUserWithPassword(server);
    await failSignIn(9);
    await signIn(server);
    await failSignIn(1);

    expect((await signIn(server)).status).toBe(200);
  });

  test('200 families on one IP address can request a code at once', async () => {
    const emails = Array.from({ length: 200 }, (_, index) => `parent${index}@example.com`);

    const responses = await Promise.all(emails.map((email) => requestCode(server, email)));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([204]));
  });

  test('an IP address that has used its limit is refused', async () => {
    await requestCode(server, 'first@example.com');
    const { points } = RATE_LIMITS.ipAddress;
    await server.database.updateTable('rateLimits').set({ points }).execute();

    expect((await requestCode(server)).body.code).toBe('rate_limited');
  });
});

describe('reset', () => {
  test('the new password replaces the old one', async () => {
    await createUserWithPassword(server);

    await resetPassword(await obtainCode(server));

    expect((await signIn(server)).status).toBe(422);
    expect((await signIn(server, EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  test('it revokes every earlier token and issues a new one', async () => {
    const earlierSession = await createUserWithPassword(server);

    const { body: newSession } = await resetPassword(await obtainCode(server));

    expect((await server.request(earlierSession).get('/me')).status).toBe(401);
    expect((await server.request(newSession).get('/me')).status).toBe(200);
  });

  test('an incorrect code keeps the old password', async () => {
    await createUserWithPassword(server);

    await resetPassword(createIncorrectCode(await obtainCode(server))).expect(422);

    expect((await signIn(server)).status).toBe(200);
  });

  test('a password that is too short does not use up the code', async () => {
    await createUserWithPassword(server);
    const code = await obtainCode(server);
    await resetPassword(code, 'short').expect(422);

    expect((await resetPassword(code)).status).toBe(200);
  });

  test('an email with no account is reported to the holder of its code', async () => {
    const response = await resetPassword(await obtainCode(server));

    expect(response.body.code).toBe('email_unregistered');
  });
});
