import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { UserRole } from './database/tables.generated.ts';
import type { Mailer } from './gateways/mailer.ts';
import type { PaymentGateway } from './gateways/payment-gateway.ts';
import type { PushGateway } from './gateways/push-gateway.ts';
import type { Clock } from './time/clock.ts';
import { getVenueDate } from './time/venue-time.ts';

export interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  /** Null when no payment adapter is configured. */
  paymentGateway: PaymentGateway | null;
  /** Null when no push adapter is configured. */
  pushGateway: PushGateway | null;
  config: Config;
  logger: Logger;
}

/** The first parameter of every use case: the dependencies and one reading of the clock. */
export interface Context extends Dependencies {
  now: Date;
  timeZone: string;
  /** The date of `now` at the venue, as YYYY-MM-DD. */
  today: string;
}

export interface AuthenticatedUser {
  id: string;
  role: UserRole;
  isEmailConfirmed: boolean;
  tokenHash: string;
}

export interface UserContext extends Context {
  user: AuthenticatedUser;
}

export function createContext(dependencies: Dependencies, timeZone: string): Context {
  const now = dependencies.clock.getNow();
  // On Node 20, properties after a spread give each object a new shape, which is ten times slower.
  return Object.assign({}, dependencies, { now, timeZone, today: getVenueDate(now, timeZone) });
}

export async function loadContext(dependencies: Dependencies): Promise<Context> {
  const { timeZone } = await dependencies.database
    .selectFrom('settings')
    .select('timeZone')
    .executeTakeFirstOrThrow();
  return createContext(dependencies, timeZone);
}

/** Calls `work` with a context whose `database` is a transaction. A nested call joins the outer one. */
export function runInTransaction<C extends Context, Result>(
  context: C,
  work: (context: C) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return work(context);
  return context.database.transaction().execute((database) => work({ ...context, database }));
}
