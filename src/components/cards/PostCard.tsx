import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDate } from '../../domain/dates';
import type { Schema } from '../../services/api/types';
import { useVenueClock } from '../../services/api/useVenueClock';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { UnreadDot } from '../UnreadDot';
import { PostImage } from './PostImage';

interface PostCardProps {
  post: Schema<'NewsPost'>;
  /** A thumbnail in place of the wide picture. A post without a picture is always compact. */
  isCompact?: boolean;
  hasPinnedPill?: boolean;
  hasExcerpt?: boolean;
}

export function PostCard({ post, isCompact, hasPinnedPill, hasExcerpt }: PostCardProps) {
  const navigation = useNavigation();
  const isThisYear = useVenueClock().getToday().slice(0, 4) === post.publishedAt.slice(0, 4);
  const hasWideImage = !isCompact && (post.imageUrl !== null || hasPinnedPill);

  return (
    <Card
      className="overflow-hidden"
      onPress={() => navigation.navigate('NewsDetail', { postId: post.id })}
    >
      {hasWideImage && <PostImage imageUrl={post.imageUrl} className="aspect-[2.2] w-full" />}
      <View className="flex-row items-center gap-3 p-3.5">
        {!hasWideImage && <PostImage imageUrl={post.imageUrl} className="h-16 w-16 rounded-chip" />}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" weight={post.isRead ? 'medium' : 'bold'}>
            {post.title}
          </Text>
          {hasExcerpt && hasWideImage && (
            <Text variant="caption" color="body" numberOfLines={2}>
              {post.excerpt}
            </Text>
          )}
          <Text variant="caption">
            {formatDate(post.publishedAt, isThisYear ? 'dayMonth' : 'withYear')}
          </Text>
        </View>
        {!post.isRead && <UnreadDot />}
      </View>
      {hasPinnedPill && (
        <View className="absolute left-3.5 top-3.5">
          <Pill label="Pinned" icon="pin" tone="accent" />
        </View>
      )}
    </Card>
  );
}
