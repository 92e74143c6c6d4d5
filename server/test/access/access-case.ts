import type { TestUser } from '../factories/users.ts';
import type { TestServer } from '../support/test-server.ts';

export type Caller = 'anonymous' | 'unconfirmed' | 'parent' | 'coach' | 'admin';

export const ADMINS: Caller[] = ['admin'];
export const STAFF: Caller[] = ['coach', ...ADMINS];
export const CONFIRMED_USERS: Caller[] = ['parent', ...STAFF];
export const SIGNED_IN_USERS: Caller[] = ['unconfirmed', ...CONFIRMED_USERS];
export const EVERYONE: Caller[] = ['anonymous', ...SIGNED_IN_USERS];

export type RecordIds = Record<string, string>;

/** How to request a record that belongs to one family or one coach. */
export interface Ownership {
  /** Creates the owner and the owner's records. `ids` fills the path parameters by name. */
  arrange(server: TestServer): Promise<{ owner: TestUser; ids: RecordIds }>;
  createQuery?(ids: RecordIds): object;
  createBody?(ids: RecordIds): object;
}

export interface AccessCase {
  callers: Caller[];
  /** Required if a parent or coach passes an ID. 'shared' means that no user owns the record. */
  ownership?: Ownership | 'shared';
}

/** Keyed by operation, such as 'GET /children/{childId}'. */
export type AccessCases = Record<string, AccessCase>;
