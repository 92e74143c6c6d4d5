import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { useToast } from '../../../components/Toast';
import { countDaysBetween } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import {
  useInboxQuery,
  useMarkInboxReadMutation,
  useUnreadCountQuery,
} from '../../../services/api/notifications';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { useIsOnline } from '../../../services/offline/connectivity';
import { NotificationRow } from './NotificationRow';

function getAgeTitle(ageInDays: number): string {
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return ageInDays < 7 ? 'Past week' : 'Earlier';
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const today = useVenueClock().getToday();
  const inboxQuery = useInboxQuery();
  const unreadCount = useUnreadCountQuery().data?.unreadCount ?? 0;
  const markReadMutation = useMarkInboxReadMutation();

  return (
    <ListScreen
      eyebrow={unreadCount > 0 ? `${unreadCount} unread` : 'Notifications'}
      title="Inbox"
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="check-all"
              label="Mark all as read"
              isDisabled={!isOnline || markReadMutation.isPending}
              onPress={() => markReadMutation.mutate(undefined, { onError: toast.showError })}
            />
          )}
          <IconButton
            icon="tune-variant"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
      query={inboxQuery}
      items={listPageItems(inboxQuery.data)}
      getKey={(notification) => notification.id}
      getSectionTitle={({ createdAt }) => getAgeTitle(countDaysBetween(createdAt, today))}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      emptyState={{
        icon: 'bell-outline',
        title: "You're all caught up",
        message: 'Class changes, payments, events and news will arrive here.',
      }}
    />
  );
}
