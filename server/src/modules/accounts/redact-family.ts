import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import {
  createChildPatterns,
  createEmailPattern,
  createFullNamePatterns,
  createPhonePatterns,
  createSignaturePattern,
} from '../children/redaction-patterns.ts';
import { redactAllText, redactGroupText } from '../children/redaction-queries.ts';
import {
  eraseAuditReasons,
  findContactDetails,
  hasChangedRole,
  listChildren,
} from './erasure-queries.ts';

/** Removes the family from text that outlives it: other users' notifications and the audit log. */
export async function redactFamily({ database, user }: UserContext): Promise<void> {
  const details = requireFound(await findContactDetails(database, user.id), 'profile');
  const { email, fullName, mobile, createdAt } = details;
  const nameEnteredAt = details.nameChangedAt ?? createdAt;
  const userPatterns = [
    createEmailPattern(email, createdAt),
    ...createFullNamePatterns(fullName, nameEnteredAt),
    ...createPhonePatterns(mobile, details.mobileChangedAt ?? createdAt),
  ];

  // The name of a present or former staff member signs notices to any family.
  if (user.role !== 'parent' || (await hasChangedRole(database, user.id))) {
    const signaturePattern = createSignaturePattern(fullName, nameEnteredAt);
    await redactAllText(database, [...userPatterns, signaturePattern]);
  }

  const children = await listChildren(database, user.id);
  await redactGroupText(database, [...userPatterns, ...children.flatMap(createChildPatterns)], {
    parentId: user.id,
    childIds: children.map((child) => child.id),
  });
  await eraseAuditReasons(database, user.id);
}
