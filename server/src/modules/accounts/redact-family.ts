import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import {
  eraseAuditReasons,
  findContactDetails,
  hasChangedRole,
  listChildNames,
  listRelatedIds,
  redactText,
} from './erasure-queries.ts';

function escapePattern(text: string): string {
  return text.replaceAll(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Matches an E.164 number as people type it, such as 0412 345 678. */
function createPhonePattern(phoneNumber: string): string {
  const digits = [...phoneNumber.replace(/^\+(61)?/, '')];
  return `(\\+61 ?|\\(?0|\\+)?${digits.join('[ )-]*')}`;
}

/** A PostgreSQL regular expression for the family's full names, email and phone numbers. */
async function createFamilyPattern({ database, user }: UserContext): Promise<string> {
  const details = requireFound(await findContactDetails(database, user.id), 'profile');
  const children = await listChildNames(database, user.id);
  const texts = [
    details.email,
    details.fullName,
    details.emergencyName,
    ...children.map(({ firstName, lastName }) => `${firstName} ${lastName}`),
  ];
  const alternatives = [
    ...texts.filter(Boolean).map(escapePattern),
    ...[details.mobile, details.emergencyPhone].filter(Boolean).map(createPhonePattern),
  ];
  return `(?<!\\w)(${alternatives.join('|')})(?!\\w)`;
}

/** Removes the family from text that outlives it: other users' notifications and the audit log. */
export async function redactFamily(context: UserContext): Promise<void> {
  const { database, user } = context;
  // A staff member's name signs notices to anyone. A parent can type any word as a name, so theirs
  // is replaced only in text about their own classes, camps and teams.
  const wasStaff = user.role !== 'parent' || (await hasChangedRole(database, user.id));
  const subjectIds = wasStaff ? null : await listRelatedIds(database, user.id);
  await redactText(database, await createFamilyPattern(context), subjectIds);
  await eraseAuditReasons(database, user.id);
}
