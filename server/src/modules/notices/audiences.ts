import type { UserContext } from '../../context.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { countRecipients } from '../notifications/audience-queries.ts';
import { findGroup, searchGroups } from './queries.ts';
import type { AudienceInput, GroupQuery } from './schemas.ts';

const MAX_GROUP_COUNT = 50;

export async function listGroups(context: UserContext, query: GroupQuery) {
  const groups = await searchGroups(context, query, MAX_GROUP_COUNT + 1);
  return { items: groups.slice(0, MAX_GROUP_COUNT), hasMore: groups.length > MAX_GROUP_COUNT };
}

async function requireGroup(context: UserContext, { audienceType, audienceId }: AudienceInput) {
  if (audienceType === 'everyone') {
    if (context.user.role === 'admin') return { id: null, name: 'everyone' };
    throw httpProblems.create('forbidden', 'audienceType "everyone" needs the role admin');
  }
  if (!audienceId) {
    throw httpProblems.createForField(
      'audienceId',
      'required',
      `audienceType "${audienceType}" needs audienceId`,
    );
  }
  return requireFound(await findGroup(context, audienceType, audienceId), audienceType);
}

/** Throws unless the user may send a notice to the audience. */
export async function resolveAudience(context: UserContext, input: AudienceInput) {
  const group = await requireGroup(context, input);
  const audience = {
    audienceType: input.audienceType,
    audienceId: group.id,
    senderId: context.user.id,
  };
  return {
    audience,
    name: group.name,
    recipientCount: await countRecipients(context.database, audience),
  };
}
