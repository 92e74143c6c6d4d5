import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findEvent } from './queries.ts';

export async function getEvent({ database }: Context, eventId: string) {
  return requireFound(await findEvent(database, eventId), 'event');
}
