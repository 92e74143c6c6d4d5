import { EventEditorScreen } from '../../screens/admin/events/EventEditorScreen';
import { NewsEditorScreen } from '../../screens/admin/news/NewsEditorScreen';
import { SendNoticeScreen } from '../../screens/coach/notices/SendNoticeScreen';
import { EventDetailScreen } from '../../screens/common/events/EventDetailScreen';
import { EventsScreen } from '../../screens/common/events/EventsScreen';
import { NewsDetailScreen } from '../../screens/common/news/NewsDetailScreen';
import { NewsScreen } from '../../screens/common/news/NewsScreen';
import { InboxScreen } from '../../screens/common/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/common/notifications/NotificationSettingsScreen';
import { PushListener } from '../../screens/common/notifications/PushListener';
import { PushRegistration } from '../../screens/common/notifications/PushRegistration';
import { HomeScreen } from '../../screens/parent/home/HomeScreen';
import type { Area } from '../types';

export type NewsParams = {
  NewsDetail: { postId: string };
  Events: undefined;
  EventDetail: { eventId: string };
  Inbox: undefined;
  NotificationSettings: undefined;
  SendNotice: { classId?: string; teamId?: string } | undefined;
  NewsEditor: { postId?: string } | undefined;
  EventEditor: { eventId?: string } | undefined;
};

export const newsArea: Area = {
  tabs: { Home: HomeScreen, News: NewsScreen },
  everyone: {
    NewsDetail: NewsDetailScreen,
    Events: EventsScreen,
    EventDetail: EventDetailScreen,
    Inbox: InboxScreen,
    NotificationSettings: NotificationSettingsScreen,
  },
  staff: { SendNotice: SendNoticeScreen },
  admin: { NewsEditor: NewsEditorScreen, EventEditor: EventEditorScreen },
  effects: [PushRegistration, PushListener],
};
