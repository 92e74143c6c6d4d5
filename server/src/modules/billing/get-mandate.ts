import type { UserContext } from '../../context.ts';
import { isUsableStatus, listMandates } from './mandate-queries.ts';

const NO_MANDATE = { id: null, status: 'none', last4: null, createdAt: null } as const;

/** The user's usable mandate, or else the newest one. */
export async function getMandate({ database, user }: UserContext) {
  const mandates = await listMandates(database, user.id);
  const usableMandate = mandates.find((mandate) => isUsableStatus(mandate.status));
  return { ...(usableMandate ?? mandates[0] ?? NO_MANDATE), isUsable: usableMandate !== undefined };
}
