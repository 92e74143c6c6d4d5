import { createHash } from 'node:crypto';
import { runInTransaction, type UserContext } from '../../context.ts';
import { createBroadcasts } from '../notifications/create-broadcast.ts';
import { resolveAudience } from './audiences.ts';
import { noticeProblems } from './problems.ts';
import { getSender, insertNoticeRequest } from './queries.ts';
import type { NoticeInput } from './schemas.ts';

/** The hash covers the whole input, so a notice that was edited after a timeout is still sent. */
async function isRepeatedRequest(context: UserContext, input: NoticeInput): Promise<boolean> {
  if (!input.requestId) return false;
  const requestHash = createHash('sha256').update(JSON.stringify(input)).digest('hex');
  return !(await insertNoticeRequest(context, requestHash));
}

/** A notice has no subject: a tap on its push opens the inbox, which shows the whole text. */
export function sendNotice(context: UserContext, input: NoticeInput) {
  return runInTransaction(context, async (context) => {
    const { audience, name, recipientCount } = await resolveAudience(context, input);
    if (recipientCount === 0) throw noticeProblems.create('no_recipients', 'recipientCount is 0');
    if (await isRepeatedRequest(context, input)) return { name, recipientCount };

    const sender = await getSender(context);
    await createBroadcasts(context, [
      {
        ...audience,
        category: 'classes',
        title: input.title,
        body: `${input.body}\nFrom ${sender.fullName} to ${name}`,
      },
    ]);
    return { name, recipientCount };
  });
}
