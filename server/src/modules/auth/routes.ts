import { ALL_ACCOUNTS, definePublicRoute, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { confirmEmail, correctEmail } from './confirm-email.ts';
import { consumeRateLimit } from './rate-limits.ts';
import { resetPassword } from './reset-password.ts';
import {
  codeRequestSchema,
  codeSignInSchema,
  emailConfirmationSchema,
  emailCorrectionSchema,
  issuedTokenSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from './schemas.ts';
import { requestCode } from './send-code.ts';
import { signInWithCode } from './sign-in-with-code.ts';
import { signInWithPassword } from './sign-in-with-password.ts';
import { signUp } from './sign-up.ts';
import { revokeToken } from './tokens.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an unconfirmed parent account and email its confirmation code',
    body: signUpSchema,
    response: issuedTokenSchema,
    async handle(context, { body, ipAddress }) {
      await consumeRateLimit(context, 'ipAddress', ipAddress);
      return signUp(context, body);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: signInSchema,
    response: issuedTokenSchema,
    async handle(context, { body, ipAddress }) {
      await consumeRateLimit(context, 'ipAddress', ipAddress);
      return signInWithPassword(context, body);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code/request',
    summary: 'Email a six-digit code',
    body: codeRequestSchema,
    response: noContentSchema,
    async handle(context, { body, ipAddress }) {
      await consumeRateLimit(context, 'ipAddress', ipAddress);
      await requestCode(context, body.email, body.purpose);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with an emailed code, creating a parent account for a new email',
    body: codeSignInSchema,
    response: issuedTokenSchema,
    async handle(context, { body, ipAddress }) {
      await consumeRateLimit(context, 'ipAddress', ipAddress);
      return signInWithCode(context, body);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Set the password with an emailed code, revoke every token and sign in',
    body: passwordResetSchema,
    response: issuedTokenSchema,
    async handle(context, { body, ipAddress }) {
      await consumeRateLimit(context, 'ipAddress', ipAddress);
      return resetPassword(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email/confirm',
    summary: "Confirm the signed-in account's email with its code",
    roles: ALL_ACCOUNTS,
    body: emailConfirmationSchema,
    response: noContentSchema,
    handle: (context, { body }) => confirmEmail(context, body.code),
  }),
  defineRoute({
    method: 'put',
    path: '/auth/email',
    summary: 'Correct an unconfirmed email and send a code to the new address',
    roles: ['unconfirmed'],
    body: emailCorrectionSchema,
    response: noContentSchema,
    handle: (context, { body }) => correctEmail(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: "Revoke the request's token and unregister its device",
    roles: ALL_ACCOUNTS,
    response: noContentSchema,
    handle: ({ database, user }) => revokeToken(database, user.tokenHash),
  }),
];
