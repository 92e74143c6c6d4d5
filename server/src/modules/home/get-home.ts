import type { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { listCalendarEntries } from '../events/calendar-queries.ts';
import { listNextMatches } from '../match-day/list-next-matches.ts';
import { listFeaturedPosts } from '../news/read-posts.ts';
import { countUnreadNotifications } from '../notifications/inbox-queries.ts';
import { getSettings } from '../settings/queries.ts';
import {
  listChildNames,
  listLiveEnrolments,
  listNextClasses,
  type LiveEnrolment,
} from './queries.ts';
import type { homeSchema } from './schemas.ts';

type Home = z.input<typeof homeSchema>;

const EVENT_COUNT = 3;

/** The parent has nothing to do while the bank confirms a mandate or processes a retry. */
function listActions(enrolments: LiveEnrolment[]): Home['actions'] {
  return enrolments.flatMap(({ pendingReason, pendingUntil, invoice, ...enrolment }) => {
    if (pendingReason === null || pendingReason === 'awaiting_mandate') return [];
    if (pendingReason === 'payment_failed' && invoice?.status === 'processing') return [];
    const failedInvoice = invoice?.status === 'failed' ? invoice : null;
    return { ...enrolment, type: pendingReason, deadline: pendingUntil, failedInvoice };
  });
}

function listWaitlistEntries(enrolments: LiveEnrolment[]): Home['waitlistEntries'] {
  return enrolments.flatMap(({ waitlistPos, ...enrolment }) =>
    waitlistPos === null ? [] : { ...enrolment, position: waitlistPos },
  );
}

async function findVenue({ database }: UserContext): Promise<Home['venue']> {
  const settings = await getSettings(database);
  if (settings.venueAddress === '') return null;
  return {
    name: settings.venueName,
    address: settings.venueAddress,
    latitude: settings.venueLatitude,
    longitude: settings.venueLongitude,
  };
}

export async function getHome(context: UserContext): Promise<Home> {
  const { database, user } = context;
  const enrolments = await listLiveEnrolments(database, user.id);
  return {
    childNames: await listChildNames(database, user.id),
    hasEnrolments: enrolments.length > 0,
    actions: listActions(enrolments),
    nextMatches: await listNextMatches(context),
    nextClasses: await listNextClasses(context),
    waitlistEntries: listWaitlistEntries(enrolments),
    events: await listCalendarEntries(context, {
      period: 'upcoming',
      limit: EVENT_COUNT,
      includesMatches: false,
    }),
    news: await listFeaturedPosts(context),
    unreadCount: await countUnreadNotifications(database, user.id),
    venue: await findVenue(context),
  };
}
