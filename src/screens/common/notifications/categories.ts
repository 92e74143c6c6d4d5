import type { IconName } from '../../../components/Icon';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';

type Category = Schema<'NotificationCategory'>;

/** Each category is a toggle in the app and a channel in Android's settings. */
export const CATEGORIES: Record<
  Category,
  { name: string; description: string; icon: IconName; tone: Tone }
> = {
  news: {
    name: 'News',
    description: 'Posts from the school',
    icon: 'newspaper-variant-outline',
    tone: 'diving',
  },
  events: {
    name: 'Events',
    description: 'Matches, meets and carnivals',
    icon: 'calendar-month-outline',
    tone: 'brand',
  },
  classes: {
    name: 'Class changes',
    description: 'Notices, waitlists and progress',
    icon: 'swim',
    tone: 'swimming',
  },
  payments: {
    name: 'Payments',
    description: 'Debits, refunds and failures',
    icon: 'bank-outline',
    tone: 'success',
  },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES) as Category[];
