import { useNavigation } from '@react-navigation/native';
import { useUnreadCountQuery } from '../services/api/notifications';
import { IconButton } from './IconButton';

/** The inbox bell for a screen that already has the count. */
export function InboxBell({ unreadCount = 0 }: { unreadCount?: number }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

/** The inbox bell, which requests its own count. */
export function InboxButton() {
  return <InboxBell unreadCount={useUnreadCountQuery().data?.unreadCount} />;
}

export function EventsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="calendar-month-outline"
      label="Events"
      onPress={() => navigation.navigate('Events')}
    />
  );
}
