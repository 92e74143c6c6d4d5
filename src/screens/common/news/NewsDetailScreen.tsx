import { useEffect } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { CalendarEntryRow } from '../../../components/cards/CalendarEntryRow';
import { PostImage } from '../../../components/cards/PostImage';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useMarkPostReadMutation, usePostQuery } from '../../../services/api/news';
import { useProfile } from '../../../services/api/profile';
import { useIsOnline } from '../../../services/offline/connectivity';

export function NewsDetailScreen({ navigation, route }: ScreenProps<'NewsDetail'>) {
  const { postId } = route.params;
  const { role, schoolName } = useProfile();
  const isOnline = useIsOnline();
  const postQuery = usePostQuery(postId);
  const { mutate: markRead } = useMarkPostReadMutation();

  const isUnread = postQuery.data?.isRead === false;
  useEffect(() => {
    if (isUnread && isOnline) markRead(postId);
  }, [isUnread, isOnline, markRead, postId]);

  return (
    <QueryScreen
      query={postQuery}
      eyebrow={schoolName}
      title="News"
      actions={
        role === 'admin' && (
          <IconButton
            icon="pencil-outline"
            label="Edit post"
            onPress={() => navigation.navigate('NewsEditor', { postId })}
          />
        )
      }
    >
      {(post) => (
        <>
          {post.imageUrl ? (
            <PostImage imageUrl={post.imageUrl} className="aspect-video w-full rounded-summary" />
          ) : null}
          <View className="gap-1 pt-1">
            <Text variant="eyebrow">{formatDate(post.publishedAt, 'withYear')}</Text>
            <Text role="heading" variant="stackTitle">
              {post.title}
            </Text>
          </View>
          <RichText html={post.bodyHtml} />
          {post.event && (
            <RowGroup>
              <CalendarEntryRow entry={{ ...post.event, kind: 'event' }} />
            </RowGroup>
          )}
        </>
      )}
    </QueryScreen>
  );
}
