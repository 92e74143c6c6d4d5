import { PostCard } from '../../../components/cards/PostCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenTab } from '../../../navigation/tabs';
import type { Schema } from '../../../services/api/types';

export function LatestNewsSection({ posts }: { posts: Schema<'NewsPost'>[] }) {
  const openTab = useOpenTab();
  if (posts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Latest news"
        link={{ label: 'All news', onPress: () => openTab('News') }}
      />
      {posts.map((post, index) => (
        <PostCard
          key={post.id}
          post={post}
          isCompact={index > 0 && !post.pinned}
          hasPinnedPill={post.pinned}
        />
      ))}
    </>
  );
}
