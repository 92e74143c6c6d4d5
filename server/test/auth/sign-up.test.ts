import { expect, test } from 'vitest';
import { createParent } from '../factories/users.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createIncorrectCode,
  EMAIL,
  obtainCode,
  PASSWORD,
  receiveCode,
  requestCode,
  signIn,
  signUp,
  verifyCode,
} from './support.ts';

const server = useTestServer();

const confirmEmail = (user, code) =>
  server.request(user).post('/auth/email/confirm').send({ code });
const correctEmail = (user, email) => server.request(user).put('/auth/email').send({ email });
const getProfile = (user) => server.request(user).get('/me');

test('sign-up creates a parent who must confirm the email, whatever role it asks for', async () => {
  const { body: user } = await server
    .request()
    .post('/auth/signup')
    .send({ email: EMAIL, password: PASSWORD, role: 'admin' });

  const stored = await server.database.selectFrom('userProfiles').select('role').execute();
  expect(stored).toEqual([{ role: 'parent' }]);
  expect((await getProfile(user)).body.setupStep).toBe('confirm_email');
});

test('an email is trimmed and case-insensitive', async () => {
  const { body: user } = await signUp(server, 'Sam@Example.com ');

  const { body: signedInUser } = await signIn(server, 'SAM@example.com');

  expect((await getProfile(signedInUser)).body.id).toBe(
    (await getProfile(user).expect(200)).body.id,
  );
});

test('a second sign-up with the same email is refused at the field', async () => {
  await signUp(server, 'Sam@Example.com ');

  const response = await signUp(server, 'SAM@example.com');

  expect(response.body.errors).toMatchObject([{ field: 'email', code: 'email_taken' }]);
});

test('concurrent sign-ups with one email create one account', async () => {
  const responses = await Promise.all([signUp(server), signUp(server), signUp(server)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
});

test.each([
  [11, 422],
  [12, 200],
  [128, 200],
  [129, 422],
])('a password of %i characters gets status %i', async (length, expectedStatus) => {
  const response = await signUp(server, EMAIL, 'a'.repeat(length));

  expect(response.status).toBe(expectedStatus);
});

test('the database holds the password and the token only as hashes', async () => {
  const { body: user } = await signUp(server);

  const dump = (await dumpDatabase(server.database)).join('\n');

  expect(dump).toContain('$argon2id$');
  expect(dump).not.toContain(PASSWORD);
  expect(dump).not.toContain(user.token);
});

test('sign-up just after a code request succeeds and accepts that code', async () => {
  await requestCode(server);
  const code = await receiveCode(server);

  const { body: user } = await signUp(server);

  expect((await confirmEmail(user, code)).status).toBe(204);
});

test('the emailed code confirms the account and keeps its password', async () => {
  const { body: user } = await signUp(server);

  await confirmEmail(user, await receiveCode(server));

  expect((await getProfile(user)).body.setupStep).toBe('details');
  expect((await signIn(server)).status).toBe(200);
});

test('an incorrect code leaves the account unconfirmed', async () => {
  const { body: user } = await signUp(server);

  const response = await confirmEmail(user, createIncorrectCode(await receiveCode(server)));

  expect(response.body.code).toBe('code_incorrect');
  expect((await getProfile(user)).body.setupStep).toBe('confirm_email');
});

test('a corrected address receives a code that confirms the account', async () => {
  const { body: user } = await signUp(server, 'sma@example.com');

  await correctEmail(user, EMAIL);
  await confirmEmail(user, await receiveCode(server));

  expect((await getProfile(user)).body).toMatchObject({ email: EMAIL, setupStep: 'details' });
});

test('the code of the previous address does not confirm the corrected one', async () => {
  const { body: user } = await signUp(server, 'sma@example.com');
  const previousCode = await receiveCode(server, 'sma@example.com');
  await correctEmail(user, EMAIL);

  const response = await confirmEmail(user, previousCode);

  expect(response.status).toBe(422);
});

test("an address cannot be corrected to another account's", async () => {
  const otherUser = await createParent(server);
  const { body: user } = await signUp(server);

  const response = await correctEmail(user, otherUser.email);

  expect(response.body.errors).toMatchObject([{ field: 'email', code: 'email_taken' }]);
});

test('an unconfirmed account with a staff role cannot change its address', async () => {
  const user = await createParent(server, { role: 'admin', emailConfirmedAt: null });

  const response = await correctEmail(user, EMAIL);

  expect(response.status).toBe(409);
});

test('a code sign-in to an unconfirmed account discards its password and tokens', async () => {
  const { body: firstUser } = await signUp(server);

  await verifyCode(server, await obtainCode(server)).expect(200);

  expect((await getProfile(firstUser)).status).toBe(401);
  expect((await signIn(server)).body.code).toBe('credentials_incorrect');
});
