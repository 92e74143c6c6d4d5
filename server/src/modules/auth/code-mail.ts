import type { CodePurpose } from '../../database/tables.generated.ts';
import type { Mail } from '../../gateways/mailer.ts';

export const CODE_LIFETIME_MINUTES = 10;

const UNREQUESTED_NOTE = "If you didn't ask for it, you can ignore this email.";

const WORDING: Record<CodePurpose, { codeName: string; instruction: string; note: string }> = {
  sign_in: {
    codeName: 'sign-in code',
    instruction: 'Enter this code in Tumbleturn to sign in:',
    note: UNREQUESTED_NOTE,
  },
  confirm_email: {
    codeName: 'confirmation code',
    instruction: 'Enter this code in Tumbleturn to confirm your email:',
    note: UNREQUESTED_NOTE,
  },
  reset_password: {
    codeName: 'password code',
    instruction: 'Enter this code in Tumbleturn to choose a new password:',
    note: UNREQUESTED_NOTE,
  },
  invitation: {
    codeName: 'invitation code',
    instruction:
      "You're invited to join the staff. In the Tumbleturn app, tap Create an account, " +
      'then Accept your invitation, and enter this code:',
    note: "If it runs out, tap Send a new code on that screen. You'll still be invited.",
  },
};

interface CodeMailInput {
  email: string;
  purpose: CodePurpose;
  code: string;
  schoolName: string;
}

export function createCodeMail({ email, purpose, code, schoolName }: CodeMailInput): Mail {
  const { codeName, instruction, note } = WORDING[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ${note}`,
    schoolName || 'Tumbleturn',
  ];
  return {
    to: email,
    subject: `${code} is your Tumbleturn ${codeName}`,
    text: paragraphs.join('\n\n'),
  };
}
