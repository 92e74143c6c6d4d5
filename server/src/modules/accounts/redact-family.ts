import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import {
  createNamePatterns,
  createPhonePatterns,
  escapePattern,
} from '../children/redaction-patterns.ts';
import { redactAllText, redactRelatedText } from '../children/redaction-queries.ts';
import {
  eraseAuditReasons,
  findContactDetails,
  hasChangedRole,
  hasOtherAccount,
  listChildren,
} from './erasure-queries.ts';

function createContactPatterns(name: string, phoneNumber: string): string[] {
  return [...createNamePatterns([name]), ...createPhonePatterns([phoneNumber])];
}

/** Removes the family from text that outlives it: other users' notifications and the audit log. */
export async function redactFamily({ database, user }: UserContext): Promise<void> {
  const details = requireFound(await findContactDetails(database, user.id), 'profile');
  const { email, fullName, mobile, emergencyName, emergencyPhone, createdAt } = details;
  const children = await listChildren(database, user.id);

  const userPatterns = [escapePattern(email), ...createContactPatterns(fullName, mobile)];
  // The name of a present or former staff member signs notices to any family.
  if (user.role !== 'parent' || (await hasChangedRole(database, user.id))) {
    const signaturePattern = `(?<=From )${escapePattern(fullName)}(?= to )`;
    await redactAllText(database, [...userPatterns, signaturePattern]);
  }

  // An emergency contact can be a coach or another parent, whose details are their own.
  const isContactUser = await hasOtherAccount(database, user.id, emergencyName, emergencyPhone);
  const familyPatterns = [
    ...userPatterns,
    ...createNamePatterns(children.map(({ firstName, lastName }) => `${firstName} ${lastName}`)),
    ...(isContactUser ? [] : createContactPatterns(emergencyName, emergencyPhone)),
  ];
  const childIds = children.map((child) => child.id);
  await redactRelatedText(database, familyPatterns, {
    parentId: user.id,
    childIds,
    since: createdAt,
  });
  await eraseAuditReasons(database, user.id);
}
