import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconSquare } from '../../../components/IconSquare';
import { Text } from '../../../components/Text';
import { UnreadDot } from '../../../components/UnreadDot';
import { formatRecentTime } from '../../../domain/dates';
import { useMarkNotificationReadMutation } from '../../../services/api/notifications';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { CATEGORIES } from './categories';
import { useOpenSubject } from './useOpenSubject';

export function NotificationRow({ notification }: { notification: Schema<'InboxNotification'> }) {
  const { id, category, title, body, subject, createdAt, isRead } = notification;
  const now = useVenueClock().getNow();
  const openSubject = useOpenSubject();
  const { mutate: markRead } = useMarkNotificationReadMutation();

  function openNotification() {
    if (!isRead) markRead(id);
    if (subject) openSubject(subject);
  }

  return (
    <Pressable
      role="button"
      disabled={isRead && !subject}
      className="flex-row gap-3 py-3 active:opacity-60"
      onPress={openNotification}
    >
      <IconSquare
        icon={CATEGORIES[category].icon}
        tone={CATEGORIES[category].tone}
        isHiddenWhenNarrow
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="rowTitle" weight={isRead ? 'medium' : 'bold'} className="flex-1">
            {title}
          </Text>
          {!isRead && <UnreadDot />}
          {isRead && subject && <Icon name="chevron-right" color="secondary" />}
        </View>
        <Text variant="label" weight="medium" numberOfLines={category === 'news' ? 2 : undefined}>
          {body}
        </Text>
        <Text variant="caption">{formatRecentTime(createdAt, now)}</Text>
      </View>
    </Pressable>
  );
}
