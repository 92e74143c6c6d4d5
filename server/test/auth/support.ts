import type { Overrides } from '../factories/factory.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { createParent } from '../factories/users.ts';
import type { TestServer } from '../support/test-server.ts';

export const EMAIL = 'sam@example.com';
export const PASSWORD = 'correct horse battery';

export async function createUserWithPassword(
  server: TestServer,
  overrides: Overrides<'userProfiles'> = {},
) {
  const passwordHash = await hashPassword(PASSWORD);
  return createParent(server, { email: EMAIL, passwordHash, ...overrides });
}

export function signUp(server: TestServer, email = EMAIL, password = PASSWORD) {
  return server.request().post('/auth/signup').send({ email, password });
}

export function signIn(server: TestServer, email = EMAIL, password = PASSWORD) {
  return server.request().post('/auth/login').send({ email, password });
}

export function requestCode(server: TestServer, email = EMAIL) {
  return server.request().post('/auth/code/request').send({ email });
}

export function verifyCode(server: TestServer, code: string, email = EMAIL) {
  return server.request().post('/auth/code/verify').send({ email, code });
}

/** Sends the queued mail and returns the code in the latest one to `email`. */
export async function receiveCode(server: TestServer, email = EMAIL): Promise<string> {
  await server.runJobs();
  return server.mailer.listMails(email).at(-1)!.subject.match(/\d{6}/)![0];
}

/** Advances the clock past the send interval, then requests and receives a code. */
export async function obtainCode(server: TestServer, email = EMAIL): Promise<string> {
  server.clock.advance(MINUTE_MS);
  await requestCode(server, email).expect(204);
  return receiveCode(server, email);
}

export function createIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
