import { z } from 'zod';
import { emailSchema } from '../../http/schemas.ts';
import { authProblems } from './problems.ts';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const codeSchema = z
  .string()
  .trim()
  .refine(
    (code) => /^\d{6}$/.test(code),
    authProblems.createIssue('code_malformed', 'code must be six digits'),
  );

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const codeRequestSchema = z.object({
  email: emailSchema,
  purpose: z
    .enum(['sign_in', 'confirm_email', 'reset_password'])
    .default('sign_in')
    .meta({ description: 'Selects the wording of the mail' }),
});

export const codeSignInSchema = z.object({ email: emailSchema, code: codeSchema });

export const passwordResetSchema = codeSignInSchema.extend({ password: newPasswordSchema });

export const emailConfirmationSchema = z.object({ code: codeSchema });

export const emailCorrectionSchema = z.object({ email: emailSchema });

export const issuedTokenSchema = z.object({ token: z.string() }).meta({ id: 'IssuedToken' });

export type Credentials = z.infer<typeof signInSchema>;
export type IssuedToken = z.infer<typeof issuedTokenSchema>;
