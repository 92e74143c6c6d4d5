import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { escapePattern, redactAllText, redactRelatedText } from '../children/redaction-queries.ts';
import {
  eraseAuditReasons,
  findContactDetails,
  hasChangedRole,
  listChildren,
} from './erasure-queries.ts';

/** Matches an E.164 number as people type it, such as 0412 345 678. */
function createPhonePattern(phoneNumber: string): string {
  const digits = [...phoneNumber.replace(/^\+(61)?/, '')];
  return `(\\+61 ?|\\(?0|\\+)?${digits.join('[ )-]*')}`;
}

/** Removes the family from text that outlives it: other users' notifications and the audit log. */
export async function redactFamily({ database, user }: UserContext): Promise<void> {
  const details = requireFound(await findContactDetails(database, user.id), 'profile');
  const children = await listChildren(database, user.id);
  const childNames = children.map(({ firstName, lastName }) => `${firstName} ${lastName}`);
  const texts = [details.email, details.fullName, details.emergencyName, ...childNames];
  const patterns = [
    ...texts.filter(Boolean).map(escapePattern),
    ...[details.mobile, details.emergencyPhone].filter(Boolean).map(createPhonePattern),
  ];

  // The name of a present or former staff member signs notices to any family.
  if (user.role !== 'parent' || (await hasChangedRole(database, user.id))) {
    await redactAllText(database, patterns);
  } else {
    const childIds = children.map((child) => child.id);
    await redactRelatedText(database, patterns, { parentId: user.id, childIds });
  }
  await eraseAuditReasons(database, user.id);
}
